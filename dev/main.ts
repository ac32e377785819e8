/** `npm run dev`: the real server and app, with mail in the terminal and a sample race day. */

import { setTimeout as sleep } from 'node:timers/promises';
import { ROLES } from '../domain/records';
import { startExpo } from '../scripts/expo';
import { createDesktopKey, replaceDesktopKey } from '../server/accounts/desktopKeys';
import { buildServer } from '../server/buildServer';
import { openDatabase } from '../server/database/database';
import { migrate } from '../server/database/migrate';
import { ensureDatabase } from './postgres';
import { emailOf, hireSampleCrew, seedCheckIns } from './sampleCrew';
import { startSampleDesktop } from './sampleDesktop';
import { terminalMailer } from './terminalMailer';

const HOST = process.env.HOST || '127.0.0.1';
const APP_PORT = process.env.APP_PORT || '8081';
const DESKTOP = 'Sample tower';

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))) await sleep(200);
}

try {
  const url = await ensureDatabase('gatehand_dev');
  await migrate(url);
  const database = openDatabase(url);

  const appOrigins = [HOST, 'localhost'].map((host) => `http://${host}:${APP_PORT}`);
  const api = await buildServer({
    database,
    mailer: terminalMailer,
    clock: () => new Date(),
    webOrigins: appOrigins,
  });
  const server = await api.listen({ host: HOST, port: Number(process.env.PORT || 4000) });

  const key = await replaceDesktopKey(database, DESKTOP).catch(() =>
    createDesktopKey(database, DESKTOP),
  );
  const { eventId, joinCode, folder } = await startSampleDesktop({ server, key });
  await hireSampleCrew(database, eventId);
  await seedCheckIns(database, server, eventId);

  const expo = startExpo(['start', '--port', APP_PORT], { EXPO_PUBLIC_GATEHAND_URL: server });
  expo.on('exit', (code) => process.exit(code ?? 0));
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

  await waitUntilReachable(`http://localhost:${APP_PORT}/status`);
  console.log(`
Gatehand is running.

  App        http://localhost:${APP_PORT}
  API        ${server}/api
  Join code  ${joinCode}
  Bridge     ${folder} (save a change to its lists or line-ups, and the app follows)
  Accounts   ${ROLES.map(emailOf).join('\n             ')}

The first page load bundles the app, which can take a minute.
Sign in with any address. Its code will appear here.
`);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
