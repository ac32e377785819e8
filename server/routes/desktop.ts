/** The interface for scoring programs. `:id` is the desktop's own id for the event. */

import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { okReply } from '../../domain/api';
import * as shapes from '../../domain/desktop/api';
import { recordId, text } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { currentRevision, inDesktopEvent, type DesktopEvent } from '../desktop/desktopEvent';
import { markApplied, submittedResults, unappliedChanges } from '../desktop/phoneWork';
import { issuePromoterCode, publishEvent } from '../desktop/publishEvent';
import { storeCurrentMoto, storeDecision, storeSightings } from '../desktop/raceControl';
import { readRoster } from '../desktop/roster';
import { hashOf } from '../secrets';
import { bearerOf, callerOf, described, idParams, OK, type Routes } from './routing';

function desktopCall<Reply extends z.ZodType>(summary: string, reply: Reply) {
  return { ...described(summary, reply), params: idParams, security: [{ desktopKey: [] }] };
}

export const desktopRoutes: Routes = async (app, services) => {
  function inEvent<Result>(
    request: FastifyRequest<{ Params: { id: string } }>,
    work: (entered: DesktopEvent) => Promise<Result>,
  ) {
    return inDesktopEvent(callerOf(services, request), request.params.id, work);
  }

  app.addHook('onRoute', (route) => {
    route.bodyLimit = LIMITS.desktopBodyBytes;
  });
  // These bodies can be large, so a stranger is turned away before one is read.
  app.addHook('onRequest', async (request) => {
    await services.database.query('select act_as_desktop($1)', [hashOf(bearerOf(request))]);
  });

  app.put(
    '/events/:id',
    {
      schema: {
        ...desktopCall('Publish an event', shapes.publishReply),
        body: shapes.publishRequest,
      },
    },
    (request) => publishEvent(callerOf(services, request), request.params.id, request.body),
  );

  app.post(
    '/events/:id/promoter-code',
    { schema: desktopCall("Issue a single-use promoter's code", shapes.promoterCodeReply) },
    (request) => inEvent(request, (entered) => issuePromoterCode(entered, services.clock())),
  );

  app.post(
    '/events/:id/heartbeat',
    { schema: desktopCall('Say that the desktop is connected', shapes.revisionReply) },
    (request) => inEvent(request, currentRevision),
  );

  app.put(
    '/events/:id/current-moto',
    {
      schema: {
        ...desktopCall('Set the current moto and moto statuses', shapes.revisionReply),
        body: shapes.currentMotoRequest,
      },
    },
    (request) => inEvent(request, (entered) => storeCurrentMoto(entered, request.body)),
  );

  app.post(
    '/events/:id/sightings',
    {
      schema: {
        ...desktopCall('Report transponders seen by the decoder', shapes.revisionReply),
        body: shapes.sightingsRequest,
      },
    },
    (request) =>
      inEvent(request, (entered) =>
        storeSightings(entered, request.body.sightings, services.clock()),
      ),
  );

  app.get(
    '/events/:id/roster',
    {
      schema: {
        ...desktopCall(
          'The event as it stands, or what changed since a cursor',
          shapes.rosterReply,
        ),
        querystring: z.object({ cursor: text('The cursor', LIMITS.id).optional() }),
      },
    },
    (request) => inEvent(request, (entered) => readRoster(entered, request.query.cursor)),
  );

  app.get(
    '/events/:id/changes',
    { schema: desktopCall('The unapplied change log, oldest first', shapes.changesReply) },
    async (request) => ({ changes: await inEvent(request, unappliedChanges) }),
  );

  app.post(
    '/events/:id/changes/applied',
    { schema: { ...desktopCall('Mark changes applied', okReply), body: shapes.appliedRequest } },
    async (request) => {
      await inEvent(request, (entered) => markApplied(entered, request.body.ids));
      return OK;
    },
  );

  app.get(
    '/events/:id/results',
    { schema: desktopCall('The results that wait for a decision', shapes.resultsReply) },
    async (request) => ({ results: await inEvent(request, submittedResults) }),
  );

  app.post(
    '/events/:id/results/:resultId/decision',
    {
      schema: {
        ...desktopCall('Accept or reject a result', shapes.revisionReply),
        params: idParams.extend({ resultId: recordId }),
        body: shapes.decisionRequest,
      },
    },
    (request) =>
      inEvent(request, (entered) => storeDecision(entered, request.params.resultId, request.body)),
  );
};
