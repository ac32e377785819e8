/** Everything under /api. */

import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform, type FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { SERVER_TIME_HEADER } from '../../domain/api';
import { checked } from '../../domain/checked';
import { accountRoutes } from './account';
import { desktopRoutes } from './desktop';
import { sendNotFound } from './errors';
import { openRoutes } from './open';
import { COMPRESS_FROM_BYTES } from './readingReply';
import { readRoutes, type ReadOptions } from './reads';
import { bearerOf } from './routing';
import { staffRoutes } from './staff';
import { writeRoutes } from './writes';

export const apiRoutes: FastifyPluginAsyncZod<ReadOptions> = async (app, options) => {
  const { database, mailer, clock, keptCharacters } = options;
  const services = { database, mailer, clock, keptCharacters };

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (value) => {
    try {
      return { value: checked(schema, value) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // Reply schemas document the API, and its clients check replies against them.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setNotFoundHandler(sendNotFound);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.headers({
      [SERVER_TIME_HEADER]: clock().getTime(),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
    done();
  });

  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Gatehand', version: '1' },
      security: [{ sessionToken: [] }],
      components: {
        securitySchemes: {
          sessionToken: { type: 'http', scheme: 'bearer' },
          desktopKey: { type: 'http', scheme: 'bearer' },
        },
      },
    },
  });

  await app.register(openRoutes, services);
  await app.register(desktopRoutes, { ...services, prefix: '/desktop' });
  await app.register(async (signedIn) => {
    // The token itself is checked by the first statement that each call runs.
    signedIn.addHook('onRequest', (request, _reply, done) => {
      bearerOf(request);
      done();
    });
    for (const routes of [accountRoutes, readRoutes, writeRoutes, staffRoutes]) {
      await signedIn.register(routes, services);
    }
  });
};
