import { expect, test } from 'vitest';
import { entriesOf } from '../../domain/lineups';
import { smallEventWith } from '../support/smallEvent';
import { inBothWorlds, minutesAgo, refused } from './worlds';

inBothWorlds('verification', (world) => {
  async function atTheDesk() {
    const event = await world.track.publish();
    const desk = await event.hire('checkin');
    const racerId = event.idOf('racers', 'r23');
    return {
      desktop: event.desktop,
      verify: (kind, input) => desk.write(kind, event.idOf('entries', 'open-23'), input),
      edit: (fields) => desk.write('editRacer', racerId, { fields }),
      statuses: async (field) =>
        entriesOf(await desk.day(event.eventId), racerId).map((entry) => entry[field]),
    };
  }

  test("a card sets the status of all the racer's entries, and later edits derive it again", async () => {
    const { desktop, verify, edit, statuses } = await atTheDesk();
    await verify('verifyMembership', {
      memberNumber: '1122334',
      memberExpiry: '2025-12-31',
      scannedName: 'JOANNA  SMITH',
    });
    expect(await statuses('membershipStatus')).toEqual(['mismatch', 'mismatch']);

    await edit({ firstName: 'Joanna' });
    expect(await statuses('membershipStatus')).toEqual(['valid', 'valid']);

    await desktop.publish(smallEventWith({ date: '2026-01-01' }));
    expect(await statuses('membershipStatus')).toEqual(['expired', 'expired']);
  });

  test('a transponder that was not seen turns verified with a sighting, and resets with a new ID', async () => {
    const { desktop, verify, edit, statuses } = await atTheDesk();
    await verify('verifyTransponder', { transponderId: '1234567' });
    expect(await statuses('transponderStatus')).toEqual(['notSeen', 'notSeen']);

    await desktop.reportSightings([{ transponderId: '1234567', seenAt: minutesAgo(0) }]);
    await edit({ hometown: 'Elko' });
    expect(await statuses('transponderStatus')).toEqual(['verified', 'verified']);

    await edit({ transponderId: '555' });
    expect(await statuses('transponderStatus')).toEqual(['unverified', 'unverified']);
  });

  test('another transponder that was seen is a mismatch, and 8 digits are refused', async () => {
    const { desktop, verify, statuses } = await atTheDesk();
    await desktop.reportSightings([{ transponderId: '54321', seenAt: minutesAgo(3000) }]);
    await refused(
      verify('verifyTransponder', { transponderId: '12345678' }),
      'invalid',
      'at most 7 digits',
    );
    await verify('verifyTransponder', { transponderId: '0054321' });
    expect(await statuses('transponderStatus')).toEqual(['mismatch', 'mismatch']);
  });
});
