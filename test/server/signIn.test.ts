import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, MINUTE } from '../../domain/limits';
import { sweepExpired } from '../../server/accounts/sweep';
import { refused } from '../contract/worlds';
import { signIn, uniqueEmail } from '../support/crew';
import { openTrack } from '../support/track';

let track, door;

beforeAll(async () => {
  track = await openTrack();
  door = track.connect({ server: track.origin });
});
afterAll(() => track.close());

async function codeFor(email = uniqueEmail()) {
  await door.requestCode(email);
  const code = track.codeSentTo(email);
  const attempt = (typed) => door.openSession({ email, code: typed, displayName: 'Dee' });
  return {
    code,
    right: () => attempt(code),
    wrong: () => attempt(code === '000000' ? '111111' : '000000'),
  };
}

test('a code lasts 10 minutes', async () => {
  const [early, late] = [await codeFor(), await codeFor()];
  track.moveClock(9 * MINUTE);
  expect((await early.right()).token).toMatch(/^[0-9a-f]{64}$/);
  track.moveClock(2 * MINUTE);
  await refused(late.right(), 'wrong_code');
});

test.each([
  [4, 'resolves'],
  [5, 'rejects'],
])('after %i wrong tries the right code %s', async (tries, outcome) => {
  const { right, wrong } = await codeFor();
  for (let tried = 0; tried < tries; tried += 1) await refused(wrong(), 'wrong_code');
  await expect(right())[outcome].toBeDefined();
});

test('sends are throttled for 15 minutes, which ends no session', async () => {
  const { email, client } = await signIn(track);
  for (let sent = 1; sent < 5; sent += 1) await door.requestCode(email);
  await refused(door.requestCode(email.toUpperCase()), 'throttled', 'Try again in 15 minutes');
  expect(await client.listEvents()).toEqual([]);

  track.moveClock(15 * MINUTE);
  await expect(door.requestCode(email)).resolves.toEqual({ ok: true });
});

test('the answers are the same with an account and without', async () => {
  const answers = async (email) => [
    await door.requestCode(email),
    await (await codeFor(email)).wrong().catch((error) => [error.status, error.message]),
  ];
  expect(await answers((await signIn(track)).email)).toEqual(await answers(uniqueEmail()));
});

test('no code, token or key is stored as it is', async () => {
  const { token } = await signIn(track);
  const { key, desktop } = await track.publish();
  const secrets = [
    token,
    key,
    (await desktop.issuePromoterCode()).promoterCode,
    (await codeFor()).code,
  ];
  const stored = await track.sql(
    `select token_hash as hash from sessions union all select key_hash from desktops
     union all select code_hash from promoter_codes union all select code_hash from sign_in_codes`,
  );
  expect(stored.length).toBeGreaterThanOrEqual(4);
  expect(
    stored.filter(({ hash }) =>
      secrets.some((secret) => hash.includes(secret) || hash.toString('hex') === secret),
    ),
  ).toEqual([]);
});

test("a promoter's code lasts 15 minutes", async () => {
  const { desktop } = await track.publish();
  const { promoterCode } = await desktop.issuePromoterCode();
  expect(promoterCode).toMatch(/^[^01OIL]{6}$/);
  track.moveClock(16 * MINUTE);
  await refused((await signIn(track)).client.joinEvent(promoterCode), 'not_found');
});

test('a join code can never carry the promoter role', async () => {
  const { eventId, hire } = await track.publish();
  const { client } = await hire('promoter');
  await refused(client.regenerateJoinCode(eventId, 'promoter'), 'invalid', "can't make someone a");
});

test('a token lasts 30 days from its last use, and is then swept away', async () => {
  const { client } = await signIn(track);
  for (const days of [29, 29]) {
    track.moveClock(days * DAY);
    expect(await client.listEvents()).toEqual([]);
  }
  track.moveClock(31 * DAY);
  await refused(client.listEvents(), 'signed_out');

  await sweepExpired(track.database, track.now());
  expect(await track.sql('select from sessions union all select from attempts')).toEqual([]);
});
