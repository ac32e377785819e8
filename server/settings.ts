/** The server's settings, read from the environment or a .env file in the working folder. */

import { existsSync } from 'node:fs';
import { z } from 'zod';

const required = (name: string, example: string) => {
  const message = `Set ${name}, for example ${name}=${example}`;
  return z.string(message).min(1, message);
};

export const serverSettings = z.object({
  DATABASE_URL: required('DATABASE_URL', 'postgres://gatehand:secret@127.0.0.1:5432/gatehand'),
  SMTP_URL: required('SMTP_URL', 'smtps://user:secret@mail.example.com').pipe(
    z.url({ protocol: /^smtps?$/, error: 'SMTP_URL must start with smtp:// or smtps://' }),
  ),
  MAIL_FROM: required('MAIL_FROM', 'gatehand@example.com'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('PORT must be a number').int().min(0).max(65_535).default(4000),
  TRUST_PROXY: z.string().optional(),
});

/** Throws one error that names every setting that is missing or wrong. */
export function readSettings<Schema extends z.ZodType>(schema: Schema): z.infer<Schema> {
  if (existsSync('.env')) process.loadEnvFile();
  const parsed = schema.safeParse(process.env);
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map((issue) => issue.message).join('\n'));
}
