/** The questions that the bridge puts at a terminal. Each gives nothing when the operator backs out. */

import { isCancel, note, select, text } from '@clack/prompts';
import type { z } from 'zod';
import type { Question } from '../tower/desk';
import { printable } from './print';
import { questionLines } from './wording';

export const hasTerminal = () => Boolean(process.stdin.isTTY && process.stdout.isTTY);

export function show(title: string, lines: string[]): void {
  note(printable(lines), printable([title]), { format: (line) => line });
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

export async function choose<Choice extends { label: string; hint?: string }>(
  message: string,
  choices: Choice[],
  initialValue = 0,
): Promise<Choice | undefined> {
  const options = choices.map(({ label, hint }, value) => ({
    value,
    label: printable([label]),
    hint: hint && printable([hint]),
  }));
  const chosen = await select({
    message: printable([message]),
    options,
    initialValue,
    maxItems: 12,
  });
  return isCancel(chosen) ? undefined : choices[chosen];
}

/** It comes first wherever a stray Enter would otherwise decide something. */
export const LATER = { label: 'Decide later', choose() {} };

export async function putQuestion(question: Question): Promise<void> {
  const [message = '', ...details] = questionLines(question);
  if (details.length > 0)
    show(
      'No longer listed',
      details.map((line) => line.trim()),
    );
  (await choose(message, [LATER, ...question.choices]))?.choose();
}
