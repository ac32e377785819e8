/** The server's settings, read from the environment or a .env file in the working folder. */

import { existsSync } from 'node:fs';
import { z } from 'zod';

const required = (name: string, example: string) =>
  z.string(`Set ${name}, for example ${name}=${example}`);

const PORTS = 'PORT must be a number from 0 to 65535';

export const serverSettings = z.object({
  DATABASE_URL: required('DATABASE_URL', 'postgres://gatehand:secret@127.0.0.1:5432/gatehand'),
  SMTP_URL: required('SMTP_URL', 'smtps://user:secret@mail.example.com').pipe(
    z.url({ protocol: /^smtps?$/, error: 'SMTP_URL must start with smtp:// or smtps://' }),
  ),
  MAIL_FROM: required('MAIL_FROM', 'gatehand@example.com'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORTS).int(PORTS).min(0, PORTS).max(65_535, PORTS).default(4000),
  TRUST_PROXY: z.string().optional(),
});

/** Throws one error that names every setting that is missing or wrong. */
export function readSettings<Schema extends z.ZodType>(schema: Schema): z.infer<Schema> {
  if (existsSync('.env')) process.loadEnvFile();
  // A blank counts as unset. A blank HOST would otherwise listen on every network.
  const given = Object.entries(process.env).filter(([, value]) => value);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map((issue) => issue.message).join('\n'));
}
