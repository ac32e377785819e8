/** Moves an entry to another class, and to the back of that class's gates. */

import { z } from 'zod';
import { where } from '../collections';
import { recordId } from '../fields';
import { className, riderLabel } from '../labels';
import { hasStarted, newPick, pickId } from '../lineups';
import { can } from '../permissions';
import { requireRow, type RaceDay } from '../raceDay';
import type { Moto } from '../records';
import { Refusal } from '../refusal';
import { requireScorable } from '../results';
import { prevails, stamped } from '../stamps';
import { transferChoice, type OpenDivision, type TransferChoice } from '../transfers';
import { defineWrite } from './definition';

/** Nothing when the class has no motos yet. */
function chosenDivision(choice: TransferChoice, motoId?: string): OpenDivision | undefined {
  const { raceClass, barred, divisions } = choice;
  if (barred === 'alreadyEntered') {
    throw new Refusal('conflict', `This racer is already entered in ${raceClass.name}.`);
  }
  if (barred === 'allRaced') {
    throw new Refusal('conflict', `${raceClass.name} has already raced all of its motos.`);
  }
  if (motoId === undefined) return divisions[0];
  const division = divisions.find(({ motos }) => motos.some((moto) => moto.id === motoId));
  if (!division) {
    throw new Refusal('conflict', `That moto has started, or is not one of ${raceClass.name}.`);
  }
  return division;
}

function lastPosition(day: RaceDay, moto: Moto): number {
  const picks = where(day.picks, (pick) => pick.motoId === moto.id);
  return Math.max(0, ...picks.map((pick) => pick.position));
}

export const transferClass = defineWrite({
  method: 'POST',
  path: '/entries/:id/transfer',
  summary: 'Move an entry to another class',
  target: 'entries',
  ability: 'transfer',
  input: z.object({
    classId: recordId,
    motoId: recordId.optional(),
    override: z.boolean().optional(),
  }),

  apply(entry, { classId, motoId, override }, { day, actor, stamp }) {
    const raceClass = requireRow(day, 'classes', classId);
    if (entry.withdrawn || raceClass.withdrawn) {
      const gone = entry.withdrawn ? 'this entry' : raceClass.name;
      throw new Refusal('conflict', `The desktop has withdrawn ${gone}.`);
    }
    const division = chosenDivision(transferChoice(day, entry, raceClass), motoId);
    if (!prevails(stamp, entry.stamps?.classId)) {
      throw new Refusal('conflict', 'This entry was moved to another class after your transfer.');
    }
    if (division?.full && !(override && can(actor.role, 'overfillGate'))) {
      throw new Refusal(
        'gate_full',
        `${raceClass.name} is full: its gate is at capacity (${division.riders}/${raceClass.gateCapacity}). Only a promoter can override that.`,
      );
    }
    if (division) requireScorable(division.riders + 1);

    // A pick in the new class is one kept from a moto that had started, and was then called back.
    const vacated = where(day.picks, (pick) => pick.entryId === entry.id).filter((pick) => {
      const moto = requireRow(day, 'motos', pick.motoId);
      return !hasStarted(moto) && moto.classId !== classId;
    });
    const joined = (division?.motos ?? []).filter(
      (moto) => !day.picks.has(pickId(moto.id, entry.id)),
    );
    return {
      changes: {
        entries: [stamped({ ...entry, classId }, 'classId', stamp)],
        droppedPicks: vacated.map((pick) => pick.id),
        picks: joined.map((moto) => newPick(moto.id, entry.id, lastPosition(day, moto) + 1)),
      },
    };
  },

  describe: (entry, { classId }, day) =>
    `Transfer ${riderLabel(day, entry)} from ${className(day, entry.classId)} to ${className(day, classId)}`,
});
