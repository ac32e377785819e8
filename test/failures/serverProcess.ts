/** The production entry point as a process of its own, which ends with the test. */

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { httpClient } from '../../src/services/httpClient';
import { PATIENTLY } from '../support/holdUp';
import { startTestSmtpServer } from './testSmtpServer';

export const CONNECTION_NAME = 'server under test';

export function spawnServer(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    env: {
      MAIL_FROM: 'gatehand@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
      TRUST_PROXY: '',
      PGAPPNAME: CONNECTION_NAME,
      ...settings,
    },
  });
  const server = {
    output: '',
    ended: once(child, 'close').then(([code, signal]) => code ?? signal),
    signal: (name) => child.kill(name),
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => (server.output += text));
  }
  onTestFinished(() => void server.signal('SIGKILL'));
  return server;
}

export async function startServer(settings) {
  const server = spawnServer({ SMTP_URL: (await startTestSmtpServer()).url, ...settings });
  const origin = await Promise.race([
    vi.waitUntil(() => /serving at (\S+)/.exec(server.output)?.[1], PATIENTLY),
    server.ended.then(() => Promise.reject(new Error(server.output))),
  ]);
  return Object.assign(server, {
    origin,
    clientFor: (member) => httpClient({ server: origin, token: member?.token }),
  });
}
