/** A user's own account and list of events. */

import {
  eventsReply,
  joinReply,
  joinRequest,
  okReply,
  renameRequest,
  userReply,
} from '../../domain/api';
import { closeSession, deleteAccount, rename } from '../accounts/profile';
import { joinEvent, listEvents } from '../events/joining';
import { callerOf, described, OK, type Routes } from './routing';

export const accountRoutes: Routes = async (app, services) => {
  app.delete('/auth/session', { schema: described('Sign out', okReply) }, async (request) => {
    await closeSession(callerOf(services, request));
    return OK;
  });

  app.patch(
    '/me',
    { schema: { ...described('Change the display name', userReply), body: renameRequest } },
    async (request) => ({
      user: await rename(callerOf(services, request), request.body.displayName),
    }),
  );

  app.delete('/me', { schema: described('Delete the account', okReply) }, async (request) => {
    await deleteAccount(callerOf(services, request));
    return OK;
  });

  app.get('/events', { schema: described("The user's events", eventsReply) }, async (request) => ({
    events: await listEvents(callerOf(services, request)),
  }));

  app.post(
    '/events/join',
    { schema: { ...described('Join an event by its code', joinReply), body: joinRequest } },
    async (request) => ({
      event: await joinEvent(callerOf(services, request), request.body.code, request.ip),
    }),
  );
};
