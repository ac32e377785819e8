/** A random UUID. `crypto.randomUUID` is missing over plain HTTP, as on a track's own network. */

import { v4 } from 'uuid';

export function newId(): string {
  return v4();
}
