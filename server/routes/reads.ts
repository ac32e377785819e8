/** Reading an event: all of it and then its changes, or one list at a time with an ETag. */

import { z } from 'zod';
import { dayChanges, dayReply } from '../../domain/api';
import { recordId, text } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { cursorOf, glanceAt } from '../events/glance';
import { read, readDay, type ReadName } from '../events/reads';
import { callerOf, described, idParams, type Routes } from './routing';

const JSON_TEXT = 'application/json; charset=utf-8';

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

export const readRoutes: Routes = async (app, services) => {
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
      const glance = await glanceAt(caller, request.params.id);
      const tagAt = (revision: number) => `W/"${cursorOf({ ...glance, revision })}"`;
      if (request.headers['if-none-match'] === tagAt(glance.revision)) {
        reply.statusCode = 304;
        return reply.header('etag', tagAt(glance.revision)).send(undefined);
      }
      const { revision, json } = await read(caller, name, Object.values(request.params));
      return reply.header('etag', tagAt(revision)).type(JSON_TEXT).send(json);
    });
  }
};
