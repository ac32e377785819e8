import { expect, onTestFinished, test, vi } from 'vitest';
import { onServer } from '../../dev/postgres';
import { createTestDatabase, openTrack } from '../support/track';

test.each(['Pacific/Honolulu', 'Pacific/Auckland'])(
  'with the server and its database in %s, no date or time moves',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    const testDatabase = await createTestDatabase();
    await onServer(`alter database ${testDatabase.name} set timezone = '${zone}'`);
    const track = await openTrack({ testDatabase });
    onTestFinished(track.close);
    const { eventId, hire, idOf } = await track.publish();
    const desk = await hire('checkin');
    const [entryId, at] = [idOf('entries', 'open-23'), '2025-06-14T09:00:00.000Z'];
    const card = { memberNumber: '1122334', memberExpiry: '2025-06-14' };

    await desk.write('verifyMembership', entryId, card);
    await desk.write('checkIn', entryId, { checkedIn: true }, { at });

    const { event, racers, entries } = await desk.day(eventId);
    expect(entries.get(entryId)).toMatchObject({ membershipStatus: 'valid', checkedInAt: at });
    expect(racers.get(idOf('racers', 'r23'))).toMatchObject(card);
    const [listed] = await desk.client.listEvents();
    expect([event.date, listed.date]).toEqual(['2025-06-14', '2025-06-14']);
  },
);
