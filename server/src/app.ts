import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.ts';
import { createErrorHandler } from './http/error-handler.ts';
import { ApiError } from './http/errors.ts';
import { createRequestLogger } from './http/request-logger.ts';
import type { Route } from './http/route.ts';
import { createRouter } from './http/router.ts';
import { routes } from './routes.ts';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

// The lowest levels are up to three times faster on a page of tours, for about 13% more bytes.
// One chunk holds such a page, so it takes one pass through the thread pool.
const COMPRESSION_CHUNK_BYTES = 256 * 1024;
const COMPRESSION_OPTIONS = {
  level: 1,
  chunkSize: COMPRESSION_CHUNK_BYTES,
  brotli: {
    chunkSize: COMPRESSION_CHUNK_BYTES,
    params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 },
  },
};

export function createApp(dependencies: Dependencies, additionalRoutes: Route[] = []): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  // Any origin may call: credentials are bearer tokens, which a browser never adds by itself.
  app.use(cors({ exposedHeaders: ['ETag'], maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(createRouter(dependencies, [...routes, ...additionalRoutes]));
  app.use(() => {
    throw new ApiError(404, 'not_found', 'There is nothing at this address.');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
