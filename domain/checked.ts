/** Turns a schema's complaint into a refusal that names the field. */

import type { z } from 'zod';
import { Refusal } from './refusal';

export function checked<Schema extends z.ZodType>(schema: Schema, value: unknown): z.infer<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [{ path, message } = { path: [], message: 'Invalid input' }] = parsed.error.issues;
  // Our own messages are sentences that name their field, but not its place in a list.
  const speaksForItself = message.endsWith('.') && !path.some((step) => typeof step === 'number');
  const place = speaksForItself || path.length === 0 ? '' : `${path.join('.')}: `;
  throw new Refusal('invalid', `${place}${message}`);
}
