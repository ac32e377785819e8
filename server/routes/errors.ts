/** Gives every failure the API's one error shape. */

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../../domain/refusal';

function asRefusal(error: FastifyError | Refusal, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    return new Refusal('too_large', `That request is larger than the limit of ${kilobytes} KB.`);
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal('invalid', `That request could not be read: ${error.message}`);
  }
  return new Refusal('fault', 'Something went wrong on the server.', { cause: error });
}

export function sendError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, code, message, cause } = asRefusal(error, request);
  // Only the stack is logged: a database error's other fields can quote a racer's details.
  if (cause instanceof Error) request.log.error({ stack: cause.stack }, message);
  reply.code(status).send({ error: { code, message } });
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply) {
  sendError(new Refusal('not_found', 'There is nothing at this address.'), request, reply);
}
