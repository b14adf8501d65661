import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { NotFoundError } from './http/errors.js';
import type { Route } from './http/route.js';
import { createRouter } from './http/router.js';
import { createErrorHandler } from './middleware/error-handler.js';
import { createRequestLogger } from './middleware/request-logger.js';

export function createApp(routes: Route[], dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxyHops);
  // Responses are `no-store`, so hashing each body for an ETag would be wasted.
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  app.use(helmet());
  if (config.corsOrigin) {
    app.use(cors({ origin: config.corsOrigin, exposedHeaders: ['Retry-After'] }));
  }
  // The default level takes longer than the rest of a large response.
  app.use(compression({ level: zlibConstants.Z_BEST_SPEED }));
  app.use(createRouter(routes, dependencies));
  app.use((_request, _response, next) => next(new NotFoundError('Route')));
  app.use(createErrorHandler(logger));
  return app;
}
