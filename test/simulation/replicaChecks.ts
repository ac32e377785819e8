/** Compares the devices' and the desktop's replicas with the server. Each check returns violations. */

import { isDeepStrictEqual } from 'node:util';
import { RACER_FIELDS } from '../../domain/fields';
import { hasStarted } from '../../domain/lineups';
import { TABLE_NAMES } from '../../domain/raceDay';

function compareValues(path, actual, expected) {
  return isDeepStrictEqual(actual, expected)
    ? []
    : [{ type: 'replicaMismatch', path, actual, expected }];
}

function compareDays(path, actualDay, expectedDay) {
  if (!actualDay) return [{ type: 'missingReplica', path }];
  const rowMismatches = TABLE_NAMES.flatMap((table) => {
    const rowIds = new Set([...actualDay[table].keys(), ...expectedDay[table].keys()]);
    return [...rowIds].flatMap((id) =>
      compareValues(`${path}/${table}/${id}`, actualDay[table].get(id), expectedDay[table].get(id)),
    );
  });
  return [...rowMismatches, ...compareValues(`${path}/event`, actualDay.event, expectedDay.event)];
}

/** Checks what the device displays, then restarts it offline and checks what it had cached. */
export async function findDeviceMismatches(device) {
  const { displayName } = device.member.user;
  const serverDay = await device.member.day(device.eventId);
  const displayedDay = device.view?.day;
  device.activeFaults.add('offline');
  await device.launchApp();
  return [
    ...compareDays(`${displayName}/displayed`, displayedDay, serverDay),
    ...compareDays(`${displayName}/cached`, device.view?.day, serverDay),
  ];
}

/** The change log holds text, and the desktop starts without blank and false fields. */
function normalizeValue(value) {
  const text = String(value ?? '');
  return text === 'false' ? '' : text;
}

function compareDesktopRows(desktop, roster, table, fields) {
  return roster[table].flatMap((serverRow) => {
    const desktopRow = desktop.event[table].find(({ id }) => id === serverRow.id);
    return fields.flatMap((field) =>
      compareValues(
        `desktop/${table}/${serverRow.id}/${field}`,
        normalizeValue(desktopRow[field]),
        normalizeValue(serverRow[field]),
      ),
    );
  });
}

/** Skips unmarked picks: a pick that the desktop drops and adds again is reset without a log row. */
function compareDesktopPresence(desktop, moto) {
  return moto.picks
    .filter(({ presence }) => presence !== 'unknown')
    .flatMap(({ entryId, presence }) =>
      compareValues(
        `desktop/presence/${moto.id}/${entryId}`,
        desktop.getPresence(moto.id, entryId),
        presence,
      ),
    );
}

/** Skips a started moto, which keeps riders who have since left its class. */
function compareDesktopLineup(desktop, moto) {
  if (hasStarted(moto)) return [];
  return compareValues(
    `desktop/lineups/${moto.id}`,
    desktop.listEntryIds(moto.classId).sort(),
    moto.picks.map(({ entryId }) => entryId).sort(),
  );
}

export async function findDesktopMismatches(desktop) {
  const roster = await desktop.api.roster();
  return [
    ...compareDesktopRows(desktop, roster, 'racers', RACER_FIELDS),
    ...compareDesktopRows(desktop, roster, 'entries', ['classId', 'checkedIn']),
    ...roster.motos.flatMap((moto) => compareDesktopPresence(desktop, moto)),
    ...roster.motos.flatMap((moto) => compareDesktopLineup(desktop, moto)),
  ];
}

export function findUndeliveredRows(rows, receivedIds) {
  return rows
    .filter(({ id }) => !receivedIds.has(id))
    .map((row) => ({ type: 'undeliveredRow', row }));
}
