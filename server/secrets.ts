/** Random codes and tokens, and the hashes that are stored in their place. */

import { hash, randomBytes, randomInt } from 'node:crypto';

export function hashOf(secret: string): Buffer {
  return hash('sha256', secret, 'buffer');
}

/** 256 bits, in hex so that it never starts with a dash on a command line. */
export function newToken(): string {
  return randomBytes(32).toString('hex');
}

export function newCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
