/** The command that makes a key for a scoring computer. */

import { program } from 'commander';
import { createDesktopKey, replaceDesktopKey } from './accounts/desktopKeys';
import { openDatabase } from './database/database';
import { migrate } from './database/migrate';
import { readSettings, serverSettings } from './settings';

async function printKey(name: string, { replace }: { replace?: boolean }): Promise<void> {
  const { DATABASE_URL } = readSettings(serverSettings.pick({ DATABASE_URL: true }));
  await migrate(DATABASE_URL);
  const database = openDatabase(DATABASE_URL);
  try {
    const key = await (replace ? replaceDesktopKey : createDesktopKey)(database, name);
    console.log('Set GATEHAND_DESKTOP_KEY to this on the scoring computer. It is shown only once.');
    console.log(key);
  } finally {
    await database.close();
  }
}

await program
  .name('desktop-key')
  .description('Make a key with which a scoring computer publishes its events.')
  .argument('<name>', 'what to call that computer')
  .option('--replace', 'end the key of the desktop of that name, which keeps its events')
  .action(printKey)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
