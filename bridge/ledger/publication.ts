/** The ledger as the desktop API takes it. */

import type { PublishRequest } from '../../domain/desktop/api';
import type { EventSettings } from '../folder/eventFile';
import { isRiding, type Ledger } from './ledger';
import { openClassIds, programOf } from './program';

/** A class that no list has changed yields to every transfer. */
const NEVER = new Date(0).toISOString();

/** `clockOffset` is how far the server's clock is ahead of this computer's. */
export function publicationOf(
  ledger: Ledger,
  event: EventSettings,
  clockOffset = 0,
): PublishRequest {
  const open = openClassIds(ledger);
  const { gate } = programOf(ledger);
  const serverTime = (time: number) => new Date(time + clockOffset).toISOString();
  return {
    name: event.name,
    date: event.date,
    track: event.track,
    classes: ledger.classes.map((raceClass) => ({
      ...raceClass,
      gateCapacity: event.gateSize,
      withdrawn: !open.has(raceClass.id),
    })),
    racers: ledger.racers.map(({ id, details, editedAt }) => ({
      id,
      ...details,
      editedAt: Object.fromEntries(
        Object.entries(editedAt).map(([field, time]) => [field, serverTime(time)]),
      ),
    })),
    entries: ledger.entries.map((entry) => ({
      id: entry.id,
      racerId: entry.racerId,
      classId: entry.classId,
      editedAt: entry.movedAt === undefined ? NEVER : serverTime(entry.movedAt),
      withdrawn: !isRiding(entry),
    })),
    motos: ledger.motos.map((moto) => ({
      id: moto.id,
      classId: moto.classId,
      order: moto.order,
      label: moto.label,
      division: moto.division,
      status: moto.status,
      picks: gate(moto),
      withdrawn: moto.withdrawn || !open.has(moto.classId),
    })),
  };
}
