/** A transfer as a device queues it: the write that changes the most rows. */

import { randomUUID } from 'node:crypto';

export function transferOf(idOf, entry, toClass) {
  return {
    kind: 'transferClass',
    id: randomUUID(),
    at: new Date().toISOString(),
    targetId: idOf('entries', entry),
    input: { classId: idOf('classes', toClass) },
  };
}
