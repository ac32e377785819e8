/** What the operator does as the day runs. Each is stored at once, and reaches the server when it can. */

import { checked } from '../../domain/checked';
import { decisionRequest, type Decision, type SubmittedResult } from '../../domain/desktop/api';
import type { MotoStatus } from '../../domain/records';
import type { Ledger } from '../ledger/ledger';
import { racesOf } from '../ledger/program';
import { callNextRace, callRace, currentRace, dropGate, nextRace } from '../lineups/raceCalls';
import { finishRows } from '../out/reports';
import { keptUntilChange, programAt, type Desk } from './desk';

export interface Race {
  number: number;
  name: string;
  status: MotoStatus;
}

export interface WaitingResult {
  race: number;
  /** "Race 5: 250 B, Moto 1, scored by Sue Lindqvist" */
  title: string;
  /** Whether accepting it replaces a result that was accepted before. */
  corrects: boolean;
  /** Place, number and name. */
  rows: string[][];
  decide(decision: Decision): void;
}

export function openControls(desk: Desk, submitted: () => SubmittedResult[]) {
  const { book } = desk;
  const program = keptUntilChange(desk, () => programAt(desk));

  const raceOrder = keptUntilChange(desk, () => {
    const races = [...racesOf(book.ledger)].map(([number, gate]): Race => ({
      number,
      name: program().raceName(gate),
      status: gate[0]?.status ?? 'scheduled',
    }));
    const numbered = (wanted?: number) => races.find(({ number }) => number === wanted);
    return {
      races,
      current: numbered(currentRace(book.ledger)),
      next: numbered(nextRace(book.ledger)),
    };
  });

  function call(change: (ledger: Ledger) => void): void {
    book.amend((ledger) => {
      change(ledger);
      ledger.racedOn = desk.settings.date;
    });
  }

  function waitingResults(): WaitingResult[] {
    const ruled = new Set(book.ledger.rulings.map(({ result }) => result.id));
    return submitted().flatMap((result) => {
      const moto = program().motos.get(result.motoId);
      if (!moto || ruled.has(result.id)) return [];
      const title = `${program().raceName([moto])}, scored by ${result.scorerName ?? 'a former scorer'}`;
      function decide(given: Decision): void {
        const decision = checked(decisionRequest, given);
        book.amend((ledger) => ledger.rulings.push({ result, decision }));
        desk.tell(`${decision.status === 'accepted' ? 'Accepted' : 'Rejected'} ${title}.`);
      }
      return {
        race: moto.order,
        title,
        corrects: Boolean(moto.accepted),
        rows: finishRows(result, program()),
        decide,
      };
    });
  }

  return {
    raceOrder,
    waitingResults,
    calls: {
      callNextRace: () => call(callNextRace),
      callRace: (race: number) => call((ledger) => callRace(ledger, race)),
      dropGate: () => call(dropGate),
    },
  };
}
