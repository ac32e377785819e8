/** What the parts of a running bridge share. */

import type { Roster } from '../../domain/desktop/api';
import type { DesktopApi } from '../desktopApi';
import type { EventSettings } from '../folder/eventFile';
import type { LedgerFile } from '../folder/ledgerFile';
import { programOf, type Program } from '../ledger/program';

export interface Desk {
  folder: string;
  api: DesktopApi;
  book: LedgerFile;
  settings: EventSettings;
  /** The event as the server last gave it. */
  roster?: Roster;
  /** Says one line to the operator. */
  tell(line: string): void;
}

/** Something that only the operator can decide. It waits, and the rest of the day goes on. */
export interface Question {
  text: string;
  details: string[];
  /** `word` is how the choice is typed where there is no terminal. */
  choices: { word: string; label: string; choose(): void }[];
}

export const programAt = ({ book, roster }: Desk): Program => programOf(book.ledger, roster);

/** Works the value out again only after the ledger, the settings or the roster has changed. */
export function keptUntilChange<Value>(desk: Desk, workOut: () => Value): () => Value {
  let kept: { sources: unknown[]; value: Value } | undefined;
  return () => {
    const sources = [desk.book.version, desk.book.ledger, desk.settings, desk.roster];
    if (!kept?.sources.every((source, index) => source === sources[index]))
      kept = { sources, value: workOut() };
    return kept.value;
  };
}
