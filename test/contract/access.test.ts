import { expect, test } from 'vitest';
import { signIn, uniqueEmail } from '../support/crew';
import { inBothWorlds, refused } from './worlds';

inBothWorlds('accounts and staff', (world) => {
  test('a new user is asked for a name, and the code then works exactly once', async () => {
    const door = world.track.connect({ server: world.track.origin });
    const email = uniqueEmail();
    await door.requestCode(email);
    const code = world.track.codeSentTo(email);

    await refused(door.openSession({ email, code }), 'name_required');
    expect((await door.openSession({ email, code, displayName: 'Dee' })).user.displayName).toBe(
      'Dee',
    );
    await refused(door.openSession({ email, code }), 'wrong_code');
  });

  test('signing out ends the token', async () => {
    const { client } = await signIn(world.track);
    await client.closeSession();
    await refused(client.listEvents(), 'signed_out');
  });

  test('the join code gives its role, ignores case and spaces, and changes nothing twice', async () => {
    const { eventId, joinCode, hire } = await world.track.publish();
    const { client } = await signIn(world.track);
    expect(await client.listEvents()).toEqual([]);
    await refused(client.joinEvent('000000'), 'not_found');

    await client.joinEvent(` ${joinCode.slice(0, 3).toLowerCase()} ${joinCode.slice(3)}`);
    const promoter = await hire('promoter');
    await client.joinEvent((await promoter.client.regenerateJoinCode(eventId, 'scorer')).joinCode);

    expect(await client.listEvents()).toMatchObject([
      {
        id: eventId,
        name: 'Summer Classic',
        date: '2025-06-14',
        track: 'Cedar Ridge MX',
        role: 'checkin',
      },
    ]);
  });

  test("the desktop's code makes one promoter, even of a member", async () => {
    const { joinCode, desktop } = await world.track.publish();
    const [first, second] = [await signIn(world.track), await signIn(world.track)];
    const { promoterCode } = await desktop.issuePromoterCode();
    await first.client.joinEvent(joinCode);

    expect((await first.client.joinEvent(promoterCode)).role).toBe('promoter');
    await refused(second.client.joinEvent(promoterCode), 'not_found');
  });

  test('only a promoter reads the staff, the join code and the activity list', async () => {
    const { eventId, hire } = await world.track.publish();
    const { client } = await hire('checkin');
    await refused(client.listStaff(eventId), 'forbidden');
    await refused(client.regenerateJoinCode(eventId), 'forbidden');
    await refused(client.readActivity(eventId), 'forbidden');
  });

  test('a removed member loses access, and the code that they knew is replaced', async () => {
    const { eventId, hire, idOf } = await world.track.publish();
    const promoter = await hire('promoter');
    const desk = await hire('checkin');
    const { joinCode } = await promoter.client.listStaff(eventId);

    await promoter.client.removeMember(eventId, desk.user.id);

    await refused(desk.client.readDay(eventId), 'not_member');
    await refused(
      desk.write('checkIn', idOf('entries', 'open-23'), { checkedIn: true }),
      'not_member',
    );
    await refused(desk.client.joinEvent(joinCode), 'not_found');
  });

  test('the last promoter can neither leave nor step down, but can delete the account', async () => {
    const { eventId, hire } = await world.track.publish();
    const { client, user } = await hire('promoter');
    await refused(client.removeMember(eventId, user.id), 'last_promoter');
    await refused(client.changeRole(eventId, user.id, 'stager'), 'last_promoter');

    await client.deleteAccount();

    await refused(client.listEvents(), 'signed_out');
    const heir = await hire('promoter', 'Heir');
    expect((await heir.client.listStaff(eventId)).staff).toMatchObject([
      { displayName: 'Heir', role: 'promoter' },
    ]);
  });

  test('anyone else can leave, and a new display name shows on the staff list', async () => {
    const { eventId, hire } = await world.track.publish();
    const promoter = await hire('promoter');
    const announcer = await hire('announcer');
    await announcer.client.removeMember(eventId, announcer.user.id);
    await promoter.client.rename('Robin');

    expect((await promoter.client.listStaff(eventId)).staff).toMatchObject([
      { displayName: 'Robin' },
    ]);
  });

  test('a promoter can step down once there is another', async () => {
    const { eventId, hire } = await world.track.publish();
    const [{ client, user }, heir] = [await hire('promoter'), await hire('stager')];
    await client.changeRole(eventId, heir.user.id, 'promoter');
    await client.changeRole(eventId, user.id, 'announcer');
    expect(await client.listEvents()).toMatchObject([{ role: 'announcer' }]);
  });

  test('new join codes never contain 0, O, 1, I or L', async () => {
    const { eventId, hire } = await world.track.publish();
    const { client } = await hire('promoter');
    for (let codeCount = 0; codeCount < 50; codeCount += 1) {
      expect((await client.regenerateJoinCode(eventId)).joinCode).toMatch(/^[^0O1IL]{6}$/);
    }
  });

  test.each(['stager', 'announcer', 'scorer'])(
    "a scanned card is absent from the %s role's incremental read",
    async (role) => {
      const { eventId, hire, idOf } = await world.track.publish();
      const [promoter, reader] = [await hire('promoter'), await hire(role)];
      const { cursor } = await reader.client.readDay(eventId);
      const card = { memberNumber: '1122334', memberExpiry: '2025-12-31', scannedName: 'Joanna' };

      await promoter.write('verifyMembership', idOf('entries', 'open-23'), card);

      expect((await reader.client.readDay(eventId, cursor)).changes.racers).toMatchObject([
        { memberNumber: '', memberExpiry: null, scannedName: '' },
      ]);
    },
  );
});
