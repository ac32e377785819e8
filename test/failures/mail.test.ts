import { afterAll, beforeAll, expect, test } from 'vitest';
import { THROTTLES } from '../../server/accounts/throttles';
import { refused } from '../contract/worlds';
import { uniqueEmail } from '../support/crew';
import { openTrack } from '../support/track';
import { startTestSmtpServer } from './testSmtpServer';
import { startServer } from './serverProcess';

const NOT_SENT = "The sign-in email couldn't be sent";

let track;

beforeAll(async () => void (track = await openTrack()));
afterAll(() => track.close());

test('with SMTP stopped, sign-in says so and nothing else suffers', async () => {
  const smtp = await startTestSmtpServer();
  const server = await startServer({ DATABASE_URL: track.databaseUrl, SMTP_URL: smtp.url });
  const { eventId, joinCode } = await track.publish();
  const door = server.clientFor();
  const email = uniqueEmail();
  await door.requestCode(email);
  const code = smtp.codeSentTo(email);

  await smtp.stop();
  for (let tried = 0; tried < THROTTLES.codesToEmail.most; tried += 1) {
    await refused(door.requestCode(email), 'unavailable', NOT_SENT);
  }
  const member = await door.openSession({ email, code, displayName: 'Dee' });
  await server.clientFor(member).joinEvent(joinCode);
  expect((await server.clientFor(member).readDay(eventId)).changes.entries).toHaveLength(55);

  await smtp.start();
  expect(await door.requestCode(email)).toEqual({ ok: true });
  expect(server.output).toContain(NOT_SENT);
  expect(server.output).not.toMatch(new RegExp(`${member.token}|(?<!"pid":)\\b${code}\\b`));
});

test('a mail server that takes the letter and never answers is given up on', async () => {
  const smtp = await startTestSmtpServer({ onData: (stream) => stream.resume() });
  const server = await startServer({ DATABASE_URL: track.databaseUrl, SMTP_URL: smtp.url });
  const response = await fetch(`${server.origin}/api/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: uniqueEmail() }),
  });
  expect((await response.json()).error.message).toContain(NOT_SENT);
});
