import { log, select } from '@clack/prompts';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { askFirstRun } from '../../bridge/terminal/firstRun';
import { KEYS } from '../../bridge/terminal/keys';
import { eventFolder, LIST } from './support/eventFolder';

vi.mock('@clack/prompts', () => ({
  intro: vi.fn(),
  outro: vi.fn(),
  select: vi.fn(),
  log: { step: vi.fn() },
  isCancel: (value) => typeof value === 'symbol',
}));

const ESCAPE = Symbol('cancel');

beforeEach(() => void vi.resetAllMocks());

/** Each answer is `ESCAPE` or the start of an option's label. */
function queueAnswers(...answers) {
  for (const answer of answers) {
    select.mockImplementationOnce(({ options }) =>
      answer === ESCAPE ? ESCAPE : options.find(({ label }) => label.startsWith(answer)).value,
    );
  }
}

describe('the first run', () => {
  const ORBITS_LIST = 'No,Name,Additional1\n23,Jo Smith,Elko\n';
  const FLAGS = { name: 'Sunday', date: '2030-06-02', track: 'Elko MX', gateSize: 40 };
  const runSetup = (list) => askFirstRun(eventFolder({ [LIST]: list }).path, FLAGS);

  test('offers each column with its use and a sample', async () => {
    queueAnswers('Yes');
    await runSetup(ORBITS_LIST);
    expect(select.mock.lastCall[0].options.map(({ label }) => label)).toEqual([
      'Yes, go on',
      'No           Race number  "23"',
      'Name         Whole name   "Jo Smith"',
      'Additional1  Ignored      "Elko"',
    ]);
  });

  test('returns the assigned columns', async () => {
    queueAnswers('Additional1', 'Hometown', 'Yes');
    expect((await runSetup(ORBITS_LIST)).columns).toEqual({ Additional1: 'hometown' });
  });

  test('returns to the columns when an assignment is cancelled', async () => {
    queueAnswers('Additional1', ESCAPE, 'Yes');
    expect((await runSetup(ORBITS_LIST)).columns).toEqual({});
  });

  test('asks for a required column that no header matches', async () => {
    queueAnswers('Skip');
    await runSetup('Startnummer,Name\n23,Jo Smith\n');
    expect(select.mock.lastCall[0].message).toContain("holds the rider's number?");
  });
});

describe('the result review', () => {
  function createResult(riderCount) {
    const places = Array.from({ length: riderCount }, (_, index) => index + 1);
    const rows = places.map((place) => [`${place}`, `${900 + place}`, 'Maximilian van der Berg']);
    return { title: 'Race 1', rows, decide: vi.fn() };
  }
  const reviewResults = (results) =>
    KEYS.get('r').press({ status: () => ({ results }), wake() {} });

  test('fits a full gate above the prompt on an 80x24 terminal', async () => {
    queueAnswers('Decide later');
    await reviewResults([createResult(40)]);
    const [output] = log.step.mock.lastCall;
    const lines = output.split('\n');
    expect(new Set(output.match(/#9\d\d/g)).size).toBe(40);
    expect(lines.length).toBeLessThanOrEqual(16);
    expect(Math.max(...lines.map((line) => line.length))).toBeLessThanOrEqual(77);
  });

  test('continues with the next result after a decision', async () => {
    const results = [createResult(1), createResult(1)];
    queueAnswers('Decide later', 'Accept');
    await reviewResults(results);
    expect(results.map(({ decide }) => decide.mock.calls)).toEqual([
      [],
      [[{ status: 'accepted' }]],
    ]);
  });

  test('ends on Esc', async () => {
    queueAnswers(ESCAPE);
    await reviewResults([createResult(1), createResult(1)]);
    expect(select).toHaveBeenCalledOnce();
  });
});
