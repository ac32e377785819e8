/** Prints each thing once, when it becomes so: a lost server, a new problem, a result to review. */

import { problemLine } from '../sheets/problems';
import type { RunningStatus } from '../tower/keepRunning';
import { atMost } from './print';
import { currentLine, feedLine, MOST_LISTED, questionLines, serverLine } from './wording';

/** Gives a function from the lines that hold now to those that did not the last time. */
function newsFilter(): (lines: string[]) => string[] {
  let known = new Set<string>();
  return (lines) => {
    const fresh = lines.filter((line) => !known.has(line));
    known = new Set(lines);
    return fresh;
  };
}

/** What a live status would show. */
function standingLines(status: RunningStatus): string[] {
  return [
    `Server: ${serverLine(status)}`,
    ...(status.feed ? [`Timing feed: ${feedLine(status.feed)}`] : []),
    `Now: ${currentLine(status)}`,
    ...status.unwritten,
    ...status.questions.flatMap((question) => {
      const words = question.choices.map(({ word }) => word).join(' or ');
      return questionLines({ ...question, text: `${question.text} Answer ${words}.` });
    }),
  ];
}

export function bulletins({
  hasLiveStatus,
}: {
  hasLiveStatus: boolean;
}): (status: RunningStatus) => string[] {
  const newProblems = newsFilter();
  const newStates = newsFilter();
  return (status) => [
    ...atMost(
      hasLiveStatus ? MOST_LISTED : Infinity,
      newProblems(status.problems.map(problemLine)),
      'problem',
    ),
    ...newStates([
      ...(hasLiveStatus ? [] : standingLines(status)),
      ...status.results.map(({ title }) => `Result to review: ${title}.`),
    ]),
  ];
}
