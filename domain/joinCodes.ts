/** The six-character codes that put a person on an event's staff. */

import { z } from 'zod';
import { role } from './records';

export const JOIN_CODE_LENGTH = 6;

/** Leaves out 0, O, 1, I and L, which get misread across a table. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const MALFORMED = `A join code has ${JOIN_CODE_LENGTH} letters and digits.`;

export const typedJoinCode = z
  .string(MALFORMED)
  .overwrite((typed) => typed.replace(/\s/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`), MALFORMED);

export const joinRole = role.exclude(['promoter'], "A join code can't make someone a promoter.");
export type JoinRole = z.infer<typeof joinRole>;
