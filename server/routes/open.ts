/** The calls that need no token: health and signing in. */

import { codeRequest, okReply, sessionReply, sessionRequest } from '../../domain/api';
import { openSession, sendCode } from '../accounts/signIn';
import { described, OK, type Routes } from './routing';

export const openRoutes: Routes = async (app, { database, mailer, clock }) => {
  app.get(
    '/health',
    { schema: { ...described('Whether the database answers', okReply), security: [] } },
    async () => {
      await database.query('select');
      return OK;
    },
  );

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());

  app.post(
    '/auth/code',
    { schema: { ...described('Email a sign-in code', okReply), security: [], body: codeRequest } },
    async (request, reply) => {
      await sendCode(database, mailer, { ...request.body, address: request.ip, now: clock() });
      reply.statusCode = 202;
      return OK;
    },
  );

  app.post(
    '/auth/session',
    {
      schema: {
        ...described('Trade the code for a token', sessionReply),
        security: [],
        body: sessionRequest,
      },
    },
    (request) => openSession(database, request.body, clock()),
  );
};
