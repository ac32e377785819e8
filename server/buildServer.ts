/** Puts the server together from the database, mailer and clock that its entry point hands in. */

import { maxHeaderSize } from 'node:http';
import { clearInterval, setInterval, setTimeout } from 'node:timers';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { SERVER_TIME_HEADER } from '../domain/api';
import { HOUR, LIMITS, MINUTE, SECOND } from '../domain/limits';
import { sweepExpired } from './accounts/sweep';
import { apiRoutes } from './routes/api';
import { sendError } from './routes/errors';
import type { ReadOptions } from './routes/reads';
import { webAppRoutes } from './routes/webApp';

const TIME_TO_FINISH = 30 * SECOND;

export interface ServerOptions extends ReadOptions {
  /** The built browser app. Without it only the API is served. */
  webFolder?: string;
  /** Other origins from which the browser app is served. */
  webOrigins?: string[];
  /** The proxies whose forwarded addresses are believed, as addresses or ranges with commas. */
  trustProxy?: string;
  logger?: FastifyServerOptions['logger'];
}

export async function buildServer(options: ServerOptions): Promise<FastifyInstance> {
  const { webFolder, webOrigins, trustProxy, logger = { level: 'warn' }, ...services } = options;
  const app = Fastify({
    logger,
    trustProxy,
    bodyLimit: LIMITS.staffBodyBytes,
    requestTimeout: 5 * MINUTE,
    // Each route's schema limits its ids, and says what the limit is.
    routerOptions: { maxParamLength: maxHeaderSize },
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);

  if (webOrigins) {
    await app.register(cors, {
      origin: webOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER, 'etag'],
      maxAge: 7200,
    });
  }
  await app.register(apiRoutes, { ...services, prefix: '/api' });
  if (webFolder) await app.register(webAppRoutes, { folder: webFolder });

  const sweeper = setInterval(() => {
    sweepExpired(services.database, services.clock()).catch((error) => app.log.warn(error));
  }, HOUR).unref();
  app.addHook('onClose', async () => clearInterval(sweeper));
  app.addHook('preClose', async () => {
    // Closing waits for every connection, and phones keep theirs open after the call in hand.
    app.server.keepAliveTimeout = 1;
    setTimeout(() => app.server.closeAllConnections(), TIME_TO_FINISH).unref();
  });

  return app;
}
