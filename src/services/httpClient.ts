/** The client that talks to a Gatehand server. */

import type { z } from 'zod';
import * as api from '../../domain/api';
import { MINUTE, SECOND } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { definitionOf } from '../../domain/writes';
import { Unreachable, type Link, type RaceClient } from './raceClient';

export const CALL_TIMEOUT = 10 * SECOND;

interface Call {
  body?: object;
  writeId?: string;
  /** More time for a reply that has begun to arrive. */
  downloadTime?: number;
}

type Transport = (url: string, init: RequestInit) => Promise<Response>;

const part = encodeURIComponent;

export function httpClient(
  link: Link,
  transport: Transport = (url, init) => fetch(url, init),
): RaceClient {
  async function call<Reply extends z.ZodType>(
    reply: Reply,
    method: string,
    path: string,
    { body, writeId, downloadTime }: Call = {},
  ) {
    const abort = new AbortController();
    let timer = setTimeout(() => abort.abort(), CALL_TIMEOUT);
    try {
      const response = await transport(`${link.server}/api${path}`, {
        method,
        signal: abort.signal,
        body: body && JSON.stringify(body),
        headers: {
          ...(link.token && { authorization: `Bearer ${link.token}` }),
          ...(body && { 'content-type': 'application/json' }),
          ...(writeId && { 'idempotency-key': writeId }),
        },
      });
      const serverTime = Number(response.headers.get(api.SERVER_TIME_HEADER));
      if (serverTime) link.onServerTime?.(serverTime);
      if (downloadTime) {
        clearTimeout(timer);
        timer = setTimeout(() => abort.abort(), downloadTime);
      }
      return api.readReply(reply, response.ok, await response.json());
    } catch (cause) {
      // A reply in any other shape is not ours, whatever its status says.
      throw cause instanceof Refusal ? cause : new Unreachable({ cause });
    } finally {
      clearTimeout(timer);
    }
  }

  const event = (eventId: string) => `/events/${part(eventId)}`;

  return {
    requestCode: (email) => call(api.okReply, 'POST', '/auth/code', { body: { email } }),
    openSession: (body) => call(api.sessionReply, 'POST', '/auth/session', { body }),
    closeSession: () => call(api.okReply, 'DELETE', '/auth/session'),
    rename: async (displayName) =>
      (await call(api.userReply, 'PATCH', '/me', { body: { displayName } })).user,
    deleteAccount: () => call(api.okReply, 'DELETE', '/me'),
    listEvents: async () => (await call(api.eventsReply, 'GET', '/events')).events,
    joinEvent: async (code) =>
      (await call(api.joinReply, 'POST', '/events/join', { body: { code } })).event,
    readDay: (eventId, cursor) =>
      call(api.dayReply, 'GET', `${event(eventId)}/day${cursor ? `?cursor=${part(cursor)}` : ''}`, {
        downloadTime: MINUTE,
      }),
    send({ kind, id, at, targetId, input }) {
      const { method, path } = definitionOf(kind);
      return call(api.writeReply, method, path.replace(':id', part(targetId)), {
        body: { ...input, at },
        writeId: id,
      });
    },
    listStaff: (eventId) => call(api.staffReply, 'GET', `${event(eventId)}/staff`),
    changeRole: (eventId, userId, role) =>
      call(api.okReply, 'PATCH', `${event(eventId)}/staff/${part(userId)}`, { body: { role } }),
    removeMember: (eventId, userId) =>
      call(api.okReply, 'DELETE', `${event(eventId)}/staff/${part(userId)}`),
    regenerateJoinCode: (eventId, role) =>
      call(api.joinCodeReply, 'POST', `${event(eventId)}/join-code`, { body: { role } }),
    readActivity: (eventId, before) =>
      call(
        api.activityReply,
        'GET',
        `${event(eventId)}/activity${before ? `?before=${before}` : ''}`,
      ),
  };
}
