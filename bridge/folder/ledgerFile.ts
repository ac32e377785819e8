/** Keeps the ledger on disk. A change is stored before anything acts on it, or is not made at all. */

import { join } from 'node:path';
import { ledgerShape, newLedger, type Ledger } from '../ledger/ledger';
import { FILES } from './layout';
import { readStored, replaceFile } from './storedFiles';

export type LedgerFile = ReturnType<typeof openLedger>;

export function openLedger(folder: string) {
  const path = join(folder, FILES.ledger);
  const load = () => readStored(path, ledgerShape);
  const blank = JSON.stringify(newLedger());
  let ledger: Ledger = load() ?? JSON.parse(blank);
  let savedText = '';
  let version = 0;

  return {
    get ledger() {
      return ledger;
    },
    /** Rises with each change. */
    get version() {
      return version;
    },
    amend<Outcome>(change: (ledger: Ledger) => Outcome): Outcome {
      try {
        const outcome = change(ledger);
        const text = JSON.stringify(ledger);
        if (text === savedText) return outcome;
        replaceFile(path, text);
        savedText = text;
        version += 1;
        return outcome;
      } catch (error) {
        ledger = savedText ? JSON.parse(savedText) : (load() ?? JSON.parse(blank));
        throw error;
      }
    },
  };
}
