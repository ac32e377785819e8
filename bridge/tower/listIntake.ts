/** Reads entries/. A list that can't be used stands as it last read, so it removes nobody. */

import type { EventSettings } from '../folder/eventFile';
import type { SavedFile } from '../folder/savedFiles';
import type { KeptList } from '../ledger/ledger';
import { readList, type EntryList } from '../lists/readList';
import { gatherRiders } from '../lists/riders';
import { requireWhole } from '../sheets/halfWritten';
import { refusalOf, type Problem } from '../sheets/problems';

interface Reading {
  kept?: KeptList;
  list?: EntryList;
  problems: Problem[];
}

function readOne(
  { file, read }: SavedFile,
  before: KeptList | undefined,
  settings: EventSettings,
): Reading {
  try {
    const { text, savedAt } = read();
    const list = readList(file, text, settings);
    const fuller = before ? before.text + before.rest : '';
    requireWhole(text, fuller, list.endsEarly);
    const rest = fuller.startsWith(text) ? fuller.slice(text.length) : '';
    return {
      kept: { file, text, rest, savedAt, leftOut: list.leftOut },
      list,
      problems: list.problems,
    };
  } catch (error) {
    const problems = [refusalOf(file, error)];
    const lastRead = before && readOne({ file, read: () => before }, undefined, settings);
    return { kept: before, list: lastRead?.list, problems };
  }
}

export function readLists(files: SavedFile[], before: KeptList[], settings: EventSettings) {
  const known = new Map(before.map((list) => [list.file, list]));
  const readings = files.map((saved) => readOne(saved, known.get(saved.file), settings));
  const { riders, problems } = gatherRiders(readings.flatMap(({ list }) => list?.rows ?? []));
  const firstReadings = readings.filter(({ kept }) => kept && !known.has(kept.file));
  return {
    lists: readings.flatMap(({ kept }) => kept ?? []),
    riders,
    problems: [...readings.flatMap((reading) => reading.problems), ...problems],
    /** Only of files read for the first time, so that the notice is printed once. */
    ignoredHeaders: [...new Set(firstReadings.flatMap(({ list }) => list?.ignoredHeaders ?? []))],
    doubtfulDate: readings.map(({ list }) => list?.doubtfulDate).find(Boolean),
  };
}
