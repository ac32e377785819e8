/** What is where in an event's folder. */

/** The version of every format in the folder. Raise it only with a migration from the last. */
export const FOLDER_FORMAT = 1;

export const FILES = {
  event: 'event.json',
  entries: 'entries',
  lineups: 'lineups.csv',
  changes: 'out/changes.csv',
  competitors: 'out/competitors.csv',
  checkIn: 'out/check-in.csv',
  results: 'out/results',
  ledger: 'memory/ledger.json',
  sightings: 'memory/sightings.json',
} as const;
