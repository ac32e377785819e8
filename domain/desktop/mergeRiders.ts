/** Merges a publish's racers and entries with what the phones have done to them. */

import { alters } from '../collections';
import { BLANK_DETAILS, RACER_FIELDS } from '../fields';
import type { Changes, RaceDay } from '../raceDay';
import { settleRacerEdits } from '../racerEdits';
import type { Entry, LostEdit, Racer } from '../records';
import { prevails, stamped } from '../stamps';
import type { Publish } from './api';
import { requirePublished, type Merge } from './merge';

const DESKTOP = 'desktop';

export function mergeRacers(day: RaceDay, publish: Publish, merge: Merge): Changes {
  const racers: Racer[] = [];
  const lostEdits: LostEdit[] = [];

  for (const { id: desktopId, editedAt, ...stated } of publish.racers) {
    const id = merge.idOf('racers', desktopId);
    const last = { ...BLANK_DETAILS, ...merge.lastPublished(id) };
    const edits = RACER_FIELDS.flatMap((field) => {
      const value = stated[field];
      if (value === undefined || value === last[field]) return [];
      return { field, value, seen: last[field], stamp: merge.stampAt(editedAt?.[field]) };
    });
    const values = {
      ...last,
      ...Object.fromEntries(edits.map((edit) => [edit.field, edit.value])),
    };
    if (edits.length > 0) merge.remember({ id, desktopId, values });

    const current = day.racers.get(id);
    if (current) {
      const settled = settleRacerEdits(current, edits, {
        editId: merge.publishId,
        editorId: DESKTOP,
      });
      racers.push(settled.racer);
      lostEdits.push(...settled.lostEdits);
    } else {
      racers.push({
        ...values,
        id,
        scannedName: '',
        transponderRead: '',
        transponderReadAt: null,
        updatedAt: merge.stampAt(undefined).at,
        updatedBy: DESKTOP,
      });
    }
  }
  return { racers, lostEdits };
}

const UNTOUCHED = {
  checkedIn: false,
  checkedInAt: null,
  membershipStatus: 'unverified',
  transponderStatus: 'unverified',
} as const;

export function mergeEntries(day: RaceDay, publish: Publish, merge: Merge): Changes {
  const entries = publish.entries.map(({ id: desktopId, withdrawn, ...stated }): Entry => {
    const id = merge.idOf('entries', desktopId);
    const racerId = requirePublished(day, merge.idOf, 'racers', stated.racerId);
    const classId = requirePublished(day, merge.idOf, 'classes', stated.classId);
    const moved = merge.lastPublished(id).classId !== classId;
    if (moved) merge.remember({ id, desktopId, values: { classId } });

    const current = day.entries.get(id);
    if (!current) return { ...UNTOUCHED, id, racerId, classId, withdrawn };

    const entry = alters(current, { racerId, withdrawn })
      ? { ...current, racerId, withdrawn }
      : current;
    const stamp = merge.stampAt(stated.editedAt);
    return moved && prevails(stamp, entry.stamps?.classId)
      ? stamped({ ...entry, classId }, 'classId', stamp)
      : entry;
  });
  return { entries };
}
