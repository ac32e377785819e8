/** What the route files share. */

import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorReply } from '../../domain/api';
import { recordId } from '../../domain/fields';
import { Refusal } from '../../domain/refusal';
import type { Caller } from '../database/actors';
import type { Database } from '../database/database';
import type { Mailer } from '../mail/mailer';

export interface Services {
  database: Database;
  mailer: Mailer;
  clock: () => Date;
}

export type Routes = FastifyPluginAsyncZod<Services>;

export const OK = { ok: true } as const;

export const idParams = z.object({ id: recordId });

/** A route's entry in the OpenAPI document. */
export function described<Reply extends z.ZodType>(summary: string, reply: Reply) {
  return { summary, response: { '2xx': reply, default: errorReply } };
}

export function bearerOf(request: FastifyRequest): string {
  const bearer = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!bearer)
    throw new Refusal('signed_out', 'Sign in first, or send a desktop key as the bearer token.');
  return bearer;
}

export function callerOf({ database, clock }: Services, request: FastifyRequest): Caller {
  return { database, bearer: bearerOf(request), now: clock() };
}
