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
      verify: (kind, ...rest) => desk.write(kind, event.idOf('entries', 'open-23'), ...rest),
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

  test("the desktop's number and expiry are judged like a card's, and its new ID resets a check", async () => {
    const { desktop, verify, statuses } = await atTheDesk();
    await verify('verifyTransponder', { transponderId: '1234567' });
    const r23 = { memberNumber: '1122334', memberExpiry: '2025-06-14', transponderId: '555' };
    await desktop.publish(smallEventWith({ racers: { r23 } }));
    expect(await statuses('membershipStatus')).toEqual(['valid', 'valid']);
    expect(await statuses('transponderStatus')).toEqual(['unverified', 'unverified']);
  });

  test('an expired card never blocks check-in, which sets a value and never toggles', async () => {
    const { verify, statuses } = await atTheDesk();
    await verify('verifyMembership', { memberNumber: '1122334', memberExpiry: '2025-01-31' });
    await verify('checkIn', { checkedIn: true });
    await verify('checkIn', { checkedIn: true });
    expect(await statuses('membershipStatus')).toEqual(['expired', 'expired']);
    expect((await statuses('checkedIn')).sort()).toEqual([false, true]);
  });

  test('an older scan of another name that arrives late loses, and says so', async () => {
    const { verify, statuses } = await atTheDesk();
    const card = { memberNumber: '1122334', memberExpiry: '2025-12-31' };
    await verify('verifyMembership', { ...card, scannedName: 'Jo Smith' });
    const late = { ...card, scannedName: 'Al Smith' };
    const { overruled } = await verify('verifyMembership', late, { at: minutesAgo(5) });
    expect(overruled).toBe('A later check of this membership was kept.');
    expect(await statuses('membershipStatus')).toEqual(['valid', 'valid']);
  });

  test('a check from before the ID changed is not held against the new ID', async () => {
    const { desktop, verify, edit, statuses } = await atTheDesk();
    const old = { transponderId: '1234567' };
    await desktop.reportSightings([{ ...old, seenAt: minutesAgo(30) }]);
    await edit({ transponderId: '555' });
    const { overruled } = await verify('verifyTransponder', old, { at: minutesAgo(5) });
    expect(await statuses('transponderStatus')).toEqual(['unverified', 'unverified']);
    expect(overruled).toContain('changed after your check');
  });
});
