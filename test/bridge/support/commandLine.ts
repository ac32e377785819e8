/** The bridge as its operator starts it: a process of its own, here with no terminal. */

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { onTestFinished } from 'vitest';

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

export function startBridge(args, { server, key } = {}, cwd) {
  const child = spawn(process.execPath, ['--import', TSX, resolve('bridge/main.ts'), ...args], {
    cwd,
    env: { ...process.env, GATEHAND_URL: server, GATEHAND_DESKTOP_KEY: key },
  });
  const printed = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (printed[stream] += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  const kill = (signal = 'SIGKILL') => (child.kill(signal), ended);
  onTestFinished(() => kill());
  return {
    ended,
    kill,
    printed: () => printed.stdout,
    type: (line) => child.stdin.write(`${line}\n`),
  };
}

export const runBridge = (...call) => startBridge(...call).ended;
