/** Sends a reading. A long one is encoded and compressed once, however many readers it serves. */

import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import type { Reading } from '../events/reads';

export const JSON_TEXT = 'application/json; charset=utf-8';

// Compressing a poll costs more than sending it.
export const COMPRESS_FROM_BYTES = 16 * 1024;

// Any rarer way of asking for gzip is left to the compression plugin.
const PLAINLY_GZIP = /(^|[, ])gzip(,|$)/;

const compress = promisify(gzip);
const encodings = new WeakMap<Reading, { plain?: Buffer; gzip?: Promise<Buffer> }>();

export async function sendReading(reply: FastifyReply, reading: Reading) {
  reply.type(JSON_TEXT);
  if (reading.json.length < COMPRESS_FROM_BYTES) return reply.send(reading.json);

  const encoded = encodings.get(reading) ?? {};
  encodings.set(reading, encoded);
  if (!PLAINLY_GZIP.test(reply.request.headers['accept-encoding'] ?? '')) {
    return reply.send((encoded.plain ??= Buffer.from(reading.json)));
  }
  const packed = await (encoded.gzip ??= compress(reading.json));
  return reply.headers({ 'content-encoding': 'gzip', vary: 'accept-encoding' }).send(packed);
}
