/** The desktop API, for one event. The bridge reaches the server through nothing else. */

import type { z } from 'zod';
import { okReply, readReply, SERVER_TIME_HEADER } from '../domain/api';
import * as shapes from '../domain/desktop/api';
import { MINUTE, SECOND } from '../domain/limits';
import { Refusal } from '../domain/refusal';

export interface DesktopLink {
  /** The server's origin. */
  server: string;
  key: string;
}

export type DesktopApi = ReturnType<typeof desktopApi>;

const CALL_TIMEOUT = 10 * SECOND;
const PUBLISH_TIMEOUT = 2 * MINUTE;
/** A smaller difference between the clocks may be only the time that a reply took. */
const CLOCK_SLACK = 5 * SECOND;

/** Each call throws a `Refusal`, whose code is `unavailable` when the server gave no answer. */
export function desktopApi({ server, key }: DesktopLink, ownEventId: string) {
  let clockOffset = 0;

  async function call<Reply extends z.ZodType>(
    reply: Reply,
    method: string,
    path: string,
    body?: object,
  ) {
    try {
      const url = new URL(`/api/desktop/events/${encodeURIComponent(ownEventId)}${path}`, server);
      const response = await fetch(url, {
        method,
        headers: {
          authorization: `Bearer ${key}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        signal: AbortSignal.timeout(path ? CALL_TIMEOUT : PUBLISH_TIMEOUT),
      });
      const ahead = Number(response.headers.get(SERVER_TIME_HEADER) ?? NaN) - Date.now();
      clockOffset = Math.abs(ahead) > CLOCK_SLACK ? ahead : 0;
      return readReply(reply, response.ok, await response.json());
    } catch (cause) {
      if (cause instanceof Refusal) throw cause;
      throw new Refusal('unavailable', `No Gatehand server answers at ${server}.`, { cause });
    }
  }

  return {
    /** How far the server's clock was ahead of this computer's at the last reply. */
    clockOffset: () => clockOffset,
    publish: (event: shapes.PublishRequest) => call(shapes.publishReply, 'PUT', '', event),
    issuePromoterCode: () => call(shapes.promoterCodeReply, 'POST', '/promoter-code'),
    heartbeat: () => call(shapes.revisionReply, 'POST', '/heartbeat'),
    callMoto: (request: z.input<typeof shapes.currentMotoRequest>) =>
      call(shapes.revisionReply, 'PUT', '/current-moto', request),
    reportSightings: (sightings: shapes.SeenTransponder[]) =>
      call(shapes.revisionReply, 'POST', '/sightings', { sightings }),
    roster(cursor?: string) {
      const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : '';
      return call(shapes.rosterReply, 'GET', `/roster${query}`);
    },
    unappliedChanges: async () => (await call(shapes.changesReply, 'GET', '/changes')).changes,
    markApplied: (ids: string[]) => call(okReply, 'POST', '/changes/applied', { ids }),
    submittedResults: async () => (await call(shapes.resultsReply, 'GET', '/results')).results,
    decide: (resultId: string, decision: shapes.Decision) =>
      call(
        shapes.revisionReply,
        'POST',
        `/results/${encodeURIComponent(resultId)}/decision`,
        decision,
      ),
  };
}
