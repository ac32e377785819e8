/** Serves the browser app. Any page address gets the app, whose router takes it from there. */

import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { sendNotFound } from './errors';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const FILE_ADDRESS = /^[^?]*\.\w+(\?|$)/;

export const webAppRoutes: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  await app.register(helmet, {
    // Helmet's defaults upgrade requests to HTTPS, which a track's own network may not have.
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web and expo-font create style elements at run time, without a nonce.
        styleSrc: ["'self'", "'unsafe-inline'"],
        styleSrcAttr: ["'none'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });

  await app.register(staticFiles, {
    root: folder,
    preCompressed: true,
    // One route a file, so that a wildcard does not swallow unknown API calls.
    wildcard: false,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !FILE_ADDRESS.test(request.url);
    return isPage ? reply.sendFile('index.html') : sendNotFound(request, reply);
  });
};
