/** Reading an event: all of it and then its changes, or one list at a time with an ETag. */

import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { dayChanges, dayReply } from '../../domain/api';
import { recordId, text } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { cursorOf, glanceAt, type Vantage } from '../events/glance';
import { keptReadings } from '../events/keptReadings';
import { readDay } from '../events/readDay';
import type { ReadName } from '../events/reads';
import { JSON_TEXT, sendReading } from './readingReply';
import { callerOf, described, idParams, type Services } from './routing';

export interface ReadOptions extends Services {
  /** The most JSON that is kept for the next reader of the same role and revision. */
  keptCharacters?: number;
}

const tables = dayChanges.required().extend({ revision: z.int() });

const LISTS: { name: ReadName; path: string; summary: string; reply: z.ZodType }[] = [
  {
    name: 'entries',
    path: '/events/:id/entries',
    summary: 'The entry list',
    reply: tables.pick({ revision: true, classes: true, racers: true, entries: true }),
  },
  {
    name: 'motos',
    path: '/events/:id/motos',
    summary: 'The race order with every gate pick',
    reply: tables.pick({ revision: true, motos: true, picks: true }),
  },
  {
    name: 'picks',
    path: '/events/:id/motos/:motoId/picks',
    summary: "One moto's gate picks",
    reply: tables.pick({ revision: true, picks: true }),
  },
  {
    name: 'sightings',
    path: '/events/:id/sightings',
    summary: 'The latest sighting of each transponder',
    reply: tables.pick({ revision: true, sightings: true }),
  },
];

function tagOf(vantage: Vantage): string {
  return `W/"${cursorOf(vantage)}"`;
}

export const readRoutes: FastifyPluginAsyncZod<ReadOptions> = async (app, services) => {
  const readKept = keptReadings(services.keptCharacters);

  app.get(
    '/events/:id/day',
    {
      schema: {
        ...described<z.ZodType>('The whole event, or what changed since a cursor', dayReply),
        params: idParams,
        querystring: z.object({ cursor: text('The cursor', LIMITS.id).optional() }),
      },
    },
    async (request, reply) => {
      const json = await readDay(
        readKept,
        callerOf(services, request),
        request.params.id,
        request.query.cursor,
      );
      return reply.type(JSON_TEXT).send(json);
    },
  );

  for (const { name, path, summary, reply: shape } of LISTS) {
    const params = name === 'picks' ? idParams.extend({ motoId: recordId }) : idParams;
    app.get(path, { schema: { ...described(summary, shape), params } }, async (request, reply) => {
      const caller = callerOf(services, request);
      const { id: eventId, motoId }: { id: string; motoId?: string } = request.params;
      const glance = await glanceAt(caller, eventId);
      if (request.headers['if-none-match'] === tagOf(glance)) {
        reply.statusCode = 304;
        return reply.header('etag', tagOf(glance)).send(undefined);
      }
      const reading = await readKept(caller, glance, { name, eventId, detail: motoId });
      return sendReading(reply.header('etag', tagOf(reading)), reading);
    });
  }
};
