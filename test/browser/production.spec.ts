/** Follows docs/setup.md: a copy of dist/ outside the checkout, with only Node and a real SMTP server. */

import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { startSmtpServer } from '../support/smtpServer';
import { createTestDatabase } from '../support/track';
import { button, expect, field, test as base } from './fixtures';
import { signInByEmail } from './steps';

const ENTRY_LIST = 'Number,Name\n18,Dale Moss\n94,Kim Roke\n';

const test = base.extend({
  deployment: async ({ browser }, provide) => {
    const directory = await mkdtemp(join(tmpdir(), 'gatehand-'));
    await cp('dist', directory, { recursive: true });
    const database = await createTestDatabase();
    const smtp = await startSmtpServer();
    const env = {
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'gatehand@example.com',
      PORT: '0',
    };
    const options = { cwd: directory, env };
    const children = [];

    function startProgram(...args) {
      const child = spawn(process.execPath, args, options);
      children.push({ child, closed: once(child, 'close') });
      return child;
    }

    async function runProgram(...args) {
      const { stdout } = await promisify(execFile)(process.execPath, args, options);
      return stdout.trim();
    }

    const [startupMessage] = await once(startProgram('server.mjs').stdout, 'data');
    env.GATEHAND_URL = /http:\S+/.exec(startupMessage)[0];
    env.GATEHAND_DESKTOP_KEY = (await runProgram('desktop-key.mjs', 'Tower')).split('\n').at(-1);
    const page = await browser.newPage({ baseURL: env.GATEHAND_URL });

    await provide({ directory, smtp, page, startProgram, runProgram });

    await page.close();
    for (const { child, closed } of children.reverse()) {
      child.kill();
      await closed;
    }
    await Promise.all([smtp.stop(), database.drop(), rm(directory, { recursive: true })]);
  },
});

test('the copied build carries a check-in from the browser to the event folder', async ({
  deployment,
}) => {
  const { directory, smtp, page, startProgram, runProgram } = deployment;
  await mkdir(join(directory, 'event/entries'), { recursive: true });
  await writeFile(join(directory, 'event/entries/450 Pro.csv'), ENTRY_LIST);
  const eventFlags = ['--name', 'Opener', '--date', '2025-06-14', '--track', 'Elko'];
  const { joinCode } = JSON.parse(
    await runProgram('bridge.mjs', 'publish', 'event', ...eventFlags, '--json'),
  );
  startProgram('bridge.mjs', 'run', 'event');

  await page.goto('/');
  await signInByEmail(page, smtp, 'dee@example.com', 'Dee');
  await field(page, 'Join code').fill(joinCode);
  await button(page, 'Join event').click();
  await button(page, /^Race Entries/).click();
  await button(page, 'Check in #18 Dale Moss, 450 Pro').click();

  const readChanges = () =>
    readFile(join(directory, 'event/out/changes.csv'), 'utf8').catch(() => '');
  await expect.poll(readChanges).toContain('Dale Moss');
});
