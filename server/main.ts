/** The production entry point: migrates, then serves the API and the browser app. */

import { buildServer } from './buildServer';
import { openDatabase } from './database/database';
import { migrate } from './database/migrate';
import { WEB_FOLDER } from './folders';
import { smtpMailer } from './mail/smtpMailer';
import { readSettings, serverSettings } from './settings';

try {
  const settings = readSettings(serverSettings);
  await migrate(settings.DATABASE_URL);

  const database = openDatabase(settings.DATABASE_URL);
  const server = await buildServer({
    database,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: () => new Date(),
    webFolder: WEB_FOLDER,
    trustProxy: settings.TRUST_PROXY,
  });
  server.addHook('onClose', () => database.close());
  const address = await server.listen({ host: settings.HOST, port: settings.PORT });

  for (const signal of ['SIGTERM', 'SIGINT']) process.once(signal, () => server.close());
  console.log(`Gatehand is serving at ${address}`);
} catch (error) {
  console.error(`Gatehand can't start.\n${(error as Error).message}`);
  process.exit(1);
}
