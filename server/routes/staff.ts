/** The promoter's calls: staff, the join code and the activity list. */

import { z } from 'zod';
import {
  activityReply,
  joinCodeReply,
  joinCodeRequest,
  okReply,
  roleRequest,
  staffReply,
} from '../../domain/api';
import { readActivity } from '../events/activity';
import { changeRole, listStaff, regenerateJoinCode, removeMember } from '../events/staff';
import { callerOf, described, idParams, OK, type Routes } from './routing';

const memberParams = idParams.extend({ userId: z.guid('A user id must be a UUID.').toLowerCase() });

export const staffRoutes: Routes = async (app, services) => {
  app.get(
    '/events/:id/staff',
    { schema: { ...described('The staff and the join code', staffReply), params: idParams } },
    (request) => listStaff(callerOf(services, request), request.params.id),
  );

  app.patch(
    '/events/:id/staff/:userId',
    {
      schema: {
        ...described("Change a member's role", okReply),
        params: memberParams,
        body: roleRequest,
      },
    },
    async (request) => {
      const { id, userId } = request.params;
      await changeRole(callerOf(services, request), id, userId, request.body.role);
      return OK;
    },
  );

  app.delete(
    '/events/:id/staff/:userId',
    { schema: { ...described('Remove a member, or leave', okReply), params: memberParams } },
    async (request) => {
      await removeMember(callerOf(services, request), request.params.id, request.params.userId);
      return OK;
    },
  );

  app.post(
    '/events/:id/join-code',
    {
      schema: {
        ...described('Replace the join code', joinCodeReply),
        params: idParams,
        body: joinCodeRequest.nullish(),
      },
    },
    (request) =>
      regenerateJoinCode(callerOf(services, request), request.params.id, request.body?.role),
  );

  app.get(
    '/events/:id/activity',
    {
      schema: {
        ...described('The change log, newest first', activityReply),
        params: idParams,
        querystring: z.object({ before: z.coerce.number().int().optional() }),
      },
    },
    (request) => readActivity(callerOf(services, request), request.params.id, request.query.before),
  );
};
