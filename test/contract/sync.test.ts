import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { changedIds } from '../../domain/raceDay';
import { smallEventWith } from '../support/smallEvent';
import { inBothWorlds, minutesAgo, refused } from './worlds';

inBothWorlds('reads, receipts and conflicts', (world) => {
  test('a first read is whole, an unchanged one empty, and a later one holds only the change', async () => {
    const { eventId, hire, idOf } = await world.track.publish();
    const desk = await hire('checkin');
    const first = await desk.client.readDay(eventId);
    expect(first).toMatchObject({ whole: true, role: 'checkin' });
    expect(first.changes.entries).toHaveLength(55);
    expect((await desk.client.readDay(eventId, first.cursor)).changes).toBeUndefined();

    const { revision } = await desk.write('checkIn', idOf('entries', 'open-23'), {
      checkedIn: true,
    });

    const next = await desk.client.readDay(eventId, first.cursor);
    expect(next).toMatchObject({ whole: false, revision });
    expect(changedIds(next.changes)).toEqual([idOf('entries', 'open-23')]);
  });

  test('a heartbeat reaches an unchanged poll', async () => {
    const { eventId, hire, desktop } = await world.track.publish();
    const { client } = await hire('stager');
    const first = await client.readDay(eventId);
    world.track.moveClock(5);
    await desktop.heartbeat();

    const next = await client.readDay(eventId, first.cursor);
    expect(next.changes).toBeUndefined();
    expect(next.lastDesktopSync > first.lastDesktopSync).toBe(true);
  });

  test('a changed role reads everything again, without the cards that it may not see', async () => {
    const { eventId, hire, idOf, desktop } = await world.track.publish();
    const promoter = await hire('promoter');
    const desk = await hire('checkin');
    const edit = { fields: { memberNumber: '5500001' }, seen: { memberNumber: '4400771' } };
    await desk.write('editRacer', idOf('racers', 'r7'), edit, { at: minutesAgo(1) });
    await desktop.publish(smallEventWith({ racers: { r7: { memberNumber: '6600001' } } }));
    const before = await desk.client.readDay(eventId);
    expect(before.changes.lostEdits).toHaveLength(1);

    await promoter.client.changeRole(eventId, desk.user.id, 'announcer');

    const after = await desk.client.readDay(eventId, before.cursor);
    expect(after).toMatchObject({ whole: true, role: 'announcer' });
    expect(JSON.stringify(after)).not.toMatch(/5500001|6600001|4400772|2025-12-31/);
  });

  test('a repeated write gets its first answer and is applied once, even after removal', async () => {
    const { eventId, hire, idOf } = await world.track.publish();
    const promoter = await hire('promoter');
    const desk = await hire('checkin');
    const entryId = idOf('entries', 'open-23');
    const id = randomUUID();
    const first = await desk.write('checkIn', entryId, { checkedIn: true }, { id });
    await promoter.write('checkIn', entryId, { checkedIn: false });
    await promoter.client.removeMember(eventId, desk.user.id);

    expect(await desk.write('checkIn', entryId, { checkedIn: true }, { id })).toEqual(first);
    expect((await promoter.day(eventId)).entries.get(entryId).checkedIn).toBe(false);
  });

  test('a refused write stays refused when it is repeated after the cause is gone', async () => {
    const { eventId, hire, idOf } = await world.track.publish();
    const promoter = await hire('promoter');
    const stager = await hire('stager');
    const id = randomUUID();
    const attempt = () =>
      stager.write('checkIn', idOf('entries', 'open-23'), { checkedIn: true }, { id });
    await refused(attempt(), 'forbidden', "The Stager role can't check racers in.");
    await promoter.client.changeRole(eventId, stager.user.id, 'checkin');
    await refused(attempt(), 'forbidden');
  });

  test.each([
    ['the phone', 'the phone', 'Phoneville', 'Desktown'],
    ['the phone', 'the desktop', 'Phoneville', 'Desktown'],
    ['the desktop', 'the phone', 'Desktown', 'Phoneville'],
    ['the desktop', 'the desktop', 'Desktown', 'Phoneville'],
    ['neither', 'the phone', 'Desktown', 'Phoneville'],
    ['neither', 'the desktop', 'Desktown', 'Phoneville'],
  ])(
    'when %s edited later and %s arrives first, %s is kept',
    async (later, first, keptValue, lostValue) => {
      const { eventId, hire, idOf, desktop } = await world.track.publish();
      const desk = await hire('checkin');
      const [early, late] = [minutesAgo(10), minutesAgo(5)];
      const edit = {
        fields: { hometown: 'Phoneville', notes: 'Fast' },
        seen: { hometown: 'Millville, MN' },
      };
      const sends = [
        () =>
          desk.write('editRacer', idOf('racers', 'r23'), edit, {
            at: later === 'the phone' ? late : early,
          }),
        () =>
          desktop.publish(
            smallEventWith({
              at: later === 'the desktop' ? late : early,
              racers: { r23: { hometown: 'Desktown' } },
            }),
          ),
      ];
      for (const send of first === 'the phone' ? sends : sends.reverse()) await send();

      const day = await desk.day(eventId);
      expect(day.racers.get(idOf('racers', 'r23'))).toMatchObject({
        hometown: keptValue,
        notes: 'Fast',
      });
      expect([...day.lostEdits.values()]).toMatchObject([
        { field: 'hometown', keptValue, lostValue },
      ]);
    },
  );

  test('overwriting a value that the editor had seen is no conflict', async () => {
    const { eventId, hire, idOf, desktop } = await world.track.publish();
    const desk = await hire('checkin');
    await desktop.publish(smallEventWith({ racers: { r23: { hometown: 'Desktown' } } }));
    await desk.write('editRacer', idOf('racers', 'r23'), {
      fields: { hometown: 'Elko' },
      seen: { hometown: 'Desktown' },
    });

    const day = await desk.day(eventId);
    expect(day.racers.get(idOf('racers', 'r23')).hometown).toBe('Elko');
    expect(day.lostEdits.size).toBe(0);
  });

  test('a clock in the future wins nothing', async () => {
    const { eventId, hire, idOf, desktop } = await world.track.publish();
    const desk = await hire('checkin');
    await desk.write(
      'editRacer',
      idOf('racers', 'r23'),
      { fields: { hometown: 'Elko' } },
      { at: minutesAgo(-60) },
    );
    await desktop.publish(smallEventWith({ racers: { r23: { hometown: 'Desktown' } } }));

    expect((await desk.day(eventId)).racers.get(idOf('racers', 'r23')).hometown).toBe('Desktown');
  });

  test('an older check-in that arrives after an undo loses, and says so', async () => {
    const { eventId, hire, idOf } = await world.track.publish();
    const desk = await hire('checkin');
    const entryId = idOf('entries', 'open-23');
    await desk.write('checkIn', entryId, { checkedIn: false });

    const reply = await desk.write('checkIn', entryId, { checkedIn: true }, { at: minutesAgo(5) });

    expect(reply.overruled).toBe('Someone undid this check-in after you.');
    expect((await desk.day(eventId)).entries.get(entryId).checkedIn).toBe(false);
  });

  test('each changed field is logged, and a stager changes only the bike', async () => {
    const { eventId, hire, idOf } = await world.track.publish();
    const promoter = await hire('promoter');
    const stager = await hire('stager', 'Sky');
    const edit = (fields) => stager.write('editRacer', idOf('racers', 'r23'), { fields });
    await refused(edit({ bikeBrand: 'Beta', number: '1' }), 'forbidden');
    await refused(edit({ frameNumber: 'X'.repeat(21) }), 'invalid', 'at most 20');
    await edit({ bikeBrand: 'KTM', frameNumber: 'VBKA123' });

    const { changes } = await promoter.client.readActivity(eventId);
    expect(
      changes.map((row) => [row.field, row.oldValue, row.newValue, row.userName]).sort(),
    ).toEqual([
      ['bikeBrand', 'Honda', 'KTM', 'Sky'],
      ['frameNumber', 'JH2PE07', 'VBKA123', 'Sky'],
    ]);
  });

  test("a removed member's write stays refused when it is repeated after they have rejoined", async () => {
    const { eventId, hire, idOf } = await world.track.publish();
    const [promoter, member] = [await hire('promoter'), await hire('checkin')];
    const writeId = randomUUID();
    const sendCheckIn = () =>
      member.write('checkIn', idOf('entries', 'open-7'), { checkedIn: true }, { id: writeId });
    await promoter.client.removeMember(eventId, member.user.id);
    await refused(sendCheckIn(), 'not_member');
    await member.client.joinEvent((await promoter.client.listStaff(eventId)).joinCode);
    await refused(sendCheckIn(), 'not_member');
  });

  test('a publish that omits rows deletes none of them', async () => {
    const { eventId, hire, desktop } = await world.track.publish();
    const promoter = await hire('promoter');
    const expectedDay = await promoter.day(eventId);
    const { name, date, track } = expectedDay.event;

    await desktop.publish({ name, date, track, classes: [], racers: [], entries: [], motos: [] });

    expect(await promoter.day(eventId)).toEqual(expectedDay);
  });
});
