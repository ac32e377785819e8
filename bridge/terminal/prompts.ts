/** The questions that the bridge puts at a terminal. Each gives nothing when the operator backs out. */

import { isCancel, log, select, text } from '@clack/prompts';
import type { z } from 'zod';
import type { Question } from '../tower/desk';
import { printable } from './print';
import { flowIntoColumns, getTerminalSize, truncateLine } from './screenLayout';
import { questionLines } from './wording';

/** The characters that a prompt draws before each line of content. */
const PROMPT_INDENT = 3;
/** The characters that a select prompt reserves around each option. */
const OPTION_INDENT = 16;
/** The rows of a title, a select prompt with three options, and the cursor. */
const PROMPT_HEIGHT = 9;

export const hasTerminal = () => Boolean(process.stdin.isTTY && process.stdout.isTTY);

/** Prints the subject of the prompt that follows. */
export function showDetails(title: string, lines: string[]): void {
  const { width, height } = getTerminalSize();
  const rows = flowIntoColumns(lines, width - PROMPT_INDENT, height - PROMPT_HEIGHT);
  log.step(printable([title, ...rows]));
}

/** `suggested` is taken when nothing is typed. */
export async function askFor<Shape extends z.ZodType>(
  message: string,
  shape: Shape,
  suggested = '',
): Promise<z.infer<Shape> | undefined> {
  const fallback = printable([suggested]);
  const typed = await text({
    message,
    placeholder: fallback,
    defaultValue: fallback,
    validate: (value) => shape.safeParse(value || fallback).error?.issues[0]?.message,
  });
  return isCancel(typed) ? undefined : shape.parse(typed);
}

export async function choose<Choice extends { label: string; disabled?: boolean }>(
  message: string,
  choices: Choice[],
  initialValue = 0,
): Promise<Choice | undefined> {
  const options = choices.map(({ label, disabled }, value) => ({
    value,
    label: printable([truncateLine(label, getTerminalSize().width - OPTION_INDENT)]),
    disabled,
  }));
  const chosen = await select({
    message: printable([message]),
    options,
    initialValue,
  });
  return isCancel(chosen) ? undefined : choices[chosen];
}

/** It comes first wherever a stray Enter would otherwise decide something. */
export const LATER = { label: 'Decide later', choose() {} };

/** Returns false if the operator cancelled with Esc. */
export async function putQuestion(question: Question): Promise<boolean> {
  const [message = '', ...details] = questionLines(question).map((line) => line.trim());
  if (details.length > 0) showDetails('No longer listed', details);
  const choice = await choose(message, [LATER, ...question.choices]);
  choice?.choose();
  return choice !== undefined;
}
