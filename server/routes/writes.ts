/** One route for each of the domain's queued writes. */

import { z } from 'zod';
import { writeReply } from '../../domain/api';
import { instant } from '../../domain/fields';
import { definitionOf, WRITE_KINDS, type Write } from '../../domain/writes';
import { performWrite } from '../events/performWrite';
import { callerOf, described, idParams, type Routes } from './routing';

const headers = z.looseObject({
  'idempotency-key': z.guid('The Idempotency-Key header must hold a UUID.'),
});

export const writeRoutes: Routes = async (app, services) => {
  for (const kind of WRITE_KINDS) {
    const { method, path, summary, input: shape } = definitionOf(kind);
    app.route({
      method,
      url: path,
      schema: {
        ...described(summary, writeReply),
        headers,
        params: idParams,
        body: shape.extend({ at: instant }),
      },
      handler(request) {
        const { at, ...input } = request.body;
        const id = request.headers['idempotency-key'];
        const write = { kind, id, at, targetId: request.params.id, input } as Write;
        return performWrite(callerOf(services, request), write);
      },
    });
  }
};
