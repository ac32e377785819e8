import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '../../domain/limits';
import { THROTTLES } from '../../server/accounts/throttles';
import { httpClient } from '../../src/services/httpClient';
import { refused } from '../contract/worlds';
import { signIn, uniqueEmail } from '../support/crew';
import { outcomes, times } from '../support/outcomes';
import { openTrack } from '../support/track';

let track;

beforeAll(async () => void (track = await openTrack()));
beforeEach(() => track.moveClock(15 * MINUTE));
afterAll(() => track.close());

/** A client that claims to call on behalf of `address`, and waits as long as its turn takes. */
function forwardedFor(address, { origin }, token) {
  return httpClient({ server: origin, token }, (url, { signal: _signal, headers, ...init }) =>
    fetch(url, { ...init, headers: { ...headers, 'x-forwarded-for': address } }),
  );
}

const door = () => track.connect({ server: track.origin });

test('of 30 codes asked for at once, five are sent', async () => {
  const email = uniqueEmail();
  const sends = times(30, () => door().requestCode(email));
  expect(await outcomes(sends)).toEqual({ ok: 5, throttled: 25 });
  expect(track.mailbox.filter(({ to }) => to === email)).toHaveLength(5);
});

test('of 30 guesses at once, ten are judged, and a fresh code then waits too', async () => {
  const { email, client } = await signIn(track);
  await door().requestCode(email);
  const code = track.codeSentTo(email) === '000000' ? '111111' : '000000';
  const guesses = times(30, () => door().openSession({ email, code }));
  expect(await outcomes(guesses)).toEqual({ wrong_code: 10, throttled: 20 });

  await refused(signIn(track, 'Dee', email), 'throttled');
  expect(await client.listEvents()).toEqual([]);
});

test('the right code, sent eight times at once, opens one session', async () => {
  const email = uniqueEmail();
  await door().requestCode(email);
  const request = { email, code: track.codeSentTo(email), displayName: 'Dee' };
  const tries = times(8, () => door().openSession(request));
  expect(await outcomes(tries)).toEqual({ ok: 1, wrong_code: 7 });
});

test('of 30 wrong join codes at once, ten are judged, and only that account waits', async () => {
  const { joinCode } = await track.publish();
  const { client } = await signIn(track);
  const guesses = times(30, () => client.joinEvent('000000'));
  expect(await outcomes(guesses)).toEqual({ not_found: 10, throttled: 20 });

  await refused(client.joinEvent(joinCode), 'throttled');
  expect((await (await signIn(track)).client.joinEvent(joinCode)).role).toBe('checkin');
});

test('40 phones behind one address all sign in, mistype the join code, and work', async () => {
  const { eventId, joinCode, idOf, desktop } = await track.publish();
  const shifts = times(40, async (index) => {
    const { client, write } = await signIn(track);
    for (const typo of ['000000', '111111']) await refused(client.joinEvent(typo), 'not_found');
    await client.joinEvent(joinCode);
    await client.readDay(eventId);
    await write('checkIn', idOf('entries', `full-${200 + index}`), { checkedIn: true });
  });
  expect(await outcomes(shifts)).toEqual({ ok: 40 });
  expect(await desktop.unappliedChanges()).toHaveLength(40);
});

test('fresh accounts and made-up forwarded addresses buy no more join guesses', async () => {
  const { most } = THROTTLES.joinsFromAddress;
  const accounts = await Promise.all(times(most / 10 + 1, () => signIn(track)));
  const judged = [];
  for (const [index, { token }] of accounts.entries()) {
    const client = forwardedFor(`203.0.113.${index}`, track, token);
    judged.push(await outcomes(times(10, () => client.joinEvent('000000'))));
  }
  expect(judged).toEqual([...times(most / 10, () => ({ not_found: 10 })), { throttled: 10 }]);
});

test('behind a trusted proxy, the address that the proxy saw is the one that counts', async () => {
  const proxied = await openTrack({ trustProxy: '127.0.0.1' });
  onTestFinished(proxied.close);
  const ask = (addresses) => forwardedFor(addresses, proxied).requestCode(uniqueEmail());
  for (let sent = 0; sent < THROTTLES.codesFromAddress.most; sent += 20) {
    await Promise.all(times(20, () => ask('203.0.113.1')));
  }

  await refused(ask('203.0.113.1'), 'throttled', 'from this network');
  await refused(ask('198.51.100.9, 203.0.113.1'), 'throttled');
  expect(await ask('203.0.113.2')).toEqual({ ok: true });
});
