import { expect, test } from 'vitest';
import { lineup, pickId } from '../../domain/lineups';
import { smallEvent, smallEventWith } from '../support/smallEvent';
import { inBothWorlds, refused } from './worlds';

inBothWorlds('gates, transfers and results', (world) => {
  async function raceDay(published) {
    const event = await world.track.publish(published);
    const promoter = await event.hire('promoter');
    const { idOf, eventId } = event;
    return {
      ...event,
      promoter,
      transfer: (entry, to, { by = promoter, ...input } = {}) =>
        by.write('transferClass', idOf('entries', entry), {
          classId: idOf('classes', to),
          ...input,
        }),
      async plates(moto) {
        const day = await promoter.day(eventId);
        return lineup(day, idOf('motos', moto)).map(
          (pick) => day.racers.get(day.entries.get(pick.entryId).racerId).number,
        );
      },
    };
  }

  test('a transfer keeps the check-in, leaves raced motos alone and picks last in the rest', async () => {
    const { eventId, idOf, promoter, transfer, plates } = await raceDay(
      smallEventWith({ motos: { 'open-m1': { status: 'finished' } } }),
    );
    await promoter.write('checkIn', idOf('entries', 'open-7'), { checkedIn: true });
    await transfer('open-7', 'vet');

    expect(await plates('open-m1')).toContain('7');
    expect(await plates('open-m2')).not.toContain('7');
    expect(await plates('vet-m1')).toEqual(['23', '41', '52', '7']);
    expect(await plates('vet-m2')).toEqual(['23', '41', '52', '7']);
    expect((await promoter.day(eventId)).entries.get(idOf('entries', 'open-7'))).toMatchObject({
      checkedIn: true,
      classId: idOf('classes', 'vet'),
    });
  });

  test("a full gate takes a promoter's override, which covers nothing else", async () => {
    const raced = { status: 'finished' };
    const { hire, transfer, plates } = await raceDay(
      smallEventWith({ motos: { 'women-m1': raced, 'women-m2': raced } }),
    );
    await refused(
      transfer('open-7', 'full', { by: await hire('checkin'), override: true }),
      'gate_full',
      '40/40',
    );
    await refused(transfer('open-7', 'full'), 'gate_full');
    await refused(transfer('open-23', 'vet', { override: true }), 'conflict', 'already entered');
    await refused(transfer('open-23', 'women', { override: true }), 'conflict', 'already raced');
    expect(await plates('full-m1')).toHaveLength(40);

    await transfer('open-7', 'full', { override: true });
    expect((await plates('full-m1'))[40]).toBe('7');
  });

  test('the rider joins the chosen division only, and no moto where the class has none', async () => {
    const second = { classId: 'vet', label: 'Moto 1', order: 9, division: '2', picks: [] };
    const { idOf, transfer, plates } = await raceDay(
      smallEventWith({ motos: { 'vet-d2': second } }),
    );
    await transfer('open-7', 'vet', { motoId: idOf('motos', 'vet-d2') });
    expect(await plates('vet-d2')).toEqual(['7']);
    expect(await plates('vet-m2')).not.toContain('7');

    await transfer('open-7', 'pit');
    expect(await plates('vet-d2')).toEqual([]);
  });

  test("publishing the same data again changes nothing of the phones' work", async () => {
    const { eventId, idOf, desktop, promoter, transfer } = await raceDay();
    await transfer('open-7', 'vet');
    await promoter.write('editRacer', idOf('racers', 'r23'), { fields: { bikeBrand: 'KTM' } });
    await promoter.write(
      'markPresence',
      pickId(idOf('motos', 'vet-m1'), idOf('entries', 'open-7')),
      { presence: 'present' },
    );
    const { cursor } = await promoter.client.readDay(eventId);

    await desktop.publish(smallEvent());

    expect((await promoter.client.readDay(eventId, cursor)).changes).toBeUndefined();
  });

  test('a reorder by a desktop that has not heard of a transfer keeps it, and keeps presence', async () => {
    const { eventId, idOf, desktop, promoter, transfer, plates } = await raceDay();
    const pick = pickId(idOf('motos', 'vet-m1'), idOf('entries', 'vet-23'));
    await promoter.write('markPresence', pick, { presence: 'noShow' });
    await transfer('open-7', 'vet');

    await desktop.publish(
      smallEventWith({
        motos: {
          'vet-m1': { picks: ['vet-52', 'vet-23'] },
          'open-m1': { picks: ['open-7', 'open-41'] },
        },
      }),
    );

    expect(await plates('vet-m1')).toEqual(['52', '23', '7']);
    expect(await plates('open-m1')).toEqual(['41']);
    expect((await promoter.day(eventId)).picks.get(pick)).toMatchObject({
      position: 2,
      presence: 'noShow',
    });
  });

  test('a withdrawal hides the entry, frees its gate and can be undone', async () => {
    const { eventId, idOf, desktop, promoter, transfer, plates } = await raceDay();
    await promoter.write('checkIn', idOf('entries', 'full-200'), { checkedIn: true });
    await desktop.publish(smallEventWith({ entries: { 'full-200': { withdrawn: true } } }));
    await transfer('open-7', 'full');
    expect(await plates('full-m1')).not.toContain('200');

    await desktop.publish(smallEvent());
    expect((await plates('full-m1'))[0]).toBe('200');
    expect((await promoter.day(eventId)).entries.get(idOf('entries', 'full-200')).checkedIn).toBe(
      true,
    );
  });

  test('a result must be whole, and accepting a correction supersedes the first', async () => {
    const { eventId, idOf, desktop, hire } = await raceDay();
    const scorer = await hire('scorer');
    const submit = (...plates) =>
      scorer.write('submitResult', idOf('motos', 'vet-m1'), {
        rows: plates.map((plate, index) => ({
          entryId: idOf('entries', `vet-${plate}`),
          place: index + 1,
          flag: 'finished',
        })),
      });
    await refused(submit(23, 41), 'incomplete', '1 rider must still be placed');

    for (const decision of [
      { status: 'rejected', reason: 'Check 41' },
      { status: 'accepted' },
      { status: 'accepted' },
    ]) {
      await submit(23, 41, 52);
      const [waiting] = await desktop.submittedResults();
      await desktop.decide(waiting.id, decision);
      await desktop.decide(waiting.id, decision);
    }

    const results = [...(await scorer.day(eventId)).results.values()];
    expect(results.map(({ status, reason }) => [status, reason]).sort()).toEqual([
      ['accepted', ''],
      ['rejected', 'Check 41'],
      ['superseded', ''],
    ]);
  });

  test('two scorers may each submit, and publishing again or a withdrawal keeps both', async () => {
    const { eventId, idOf, desktop, hire, promoter } = await raceDay();
    const rows = ['women-07', 'women-118'].map((entry) => ({
      entryId: idOf('entries', entry),
      place: null,
      flag: 'dnf',
    }));
    for (const scorer of [promoter, await hire('scorer')]) {
      await scorer.write('submitResult', idOf('motos', 'women-m1'), { rows });
    }
    await desktop.publish(smallEventWith({ entries: { 'women-07': { withdrawn: true } } }));

    const waiting = { status: 'submitted', rows };
    expect([...(await promoter.day(eventId)).results.values()]).toMatchObject([waiting, waiting]);
  });

  test('the desktop may seat 42 on a gate of 40, and its call of a moto survives a publish', async () => {
    const { eventId, idOf, desktop, promoter, plates } = await raceDay();
    await desktop.callMoto({
      motoId: 'full-m1',
      statuses: [{ motoId: 'full-m1', status: 'onGate' }],
    });
    const crowded = smallEventWith({
      entries: { a: { racerId: 'r23', classId: 'full' }, b: { racerId: 'r7', classId: 'full' } },
    });
    crowded.motos.find(({ id }) => id === 'full-m1').picks.push('a', 'b');
    await desktop.publish(crowded);

    expect(await plates('full-m1')).toHaveLength(42);
    const { event, motos } = await promoter.day(eventId);
    expect(motos.get(event.currentMotoId)).toMatchObject({
      id: idOf('motos', 'full-m1'),
      status: 'onGate',
    });
  });

  test('a rider who joins a class between its motos picks last in the second only', async () => {
    const { transfer, plates } = await raceDay(
      smallEventWith({ motos: { 'vet-m1': { status: 'racing' }, 'vet-m2': { status: 'onGate' } } }),
    );
    await transfer('open-7', 'vet');
    expect(await plates('vet-m1')).toEqual(['23', '41', '52']);
    expect(await plates('vet-m2')).toEqual(['23', '41', '52', '7']);
  });

  test('motos that share a gate are scored separately', async () => {
    const { idOf, desktop, promoter } = await raceDay(
      smallEventWith({ motos: { 'women-m1': { order: 2 } } }),
    );
    const submitResult = (...entryIds) =>
      promoter.write('submitResult', idOf('motos', 'women-m1'), {
        rows: entryIds.map((id) => ({ entryId: idOf('entries', id), place: null, flag: 'dns' })),
      });
    await refused(submitResult('women-07', 'women-118', 'vet-23'), 'incomplete', 'not in the moto');
    await submitResult('women-07', 'women-118');
    expect(await desktop.submittedResults()).toHaveLength(1);
  });

  test('a rider who transfers back keeps their pick in a moto that was red-flagged', async () => {
    const { desktop, transfer, plates } = await raceDay(
      smallEventWith({ motos: { 'open-m1': { status: 'racing' } } }),
    );
    await transfer('open-7', 'vet');
    await desktop.callMoto({ motoId: null, statuses: [{ motoId: 'open-m1', status: 'staging' }] });
    await transfer('open-7', 'open');
    expect([(await plates('open-m1'))[1], (await plates('open-m2'))[9]]).toEqual(['7', '7']);
  });
});
