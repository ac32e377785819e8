/** Runs Expo's command line with no need of the internet, and no questions. */

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const QUIET = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_DOTENV: '1',
};

export function startExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    env: { ...process.env, ...QUIET, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(args: string[]): Promise<void> {
  const [code] = await once(startExpo(args), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
