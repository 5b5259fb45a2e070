import express, { type Request, type RequestHandler, type Response, type Router } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from './errors.ts';
import type { Route } from './route.ts';

const DEFAULT_MAX_BODY_BYTES = 100_000;

function createRateLimiter(settings: Route['rateLimit']): RequestHandler {
  return rateLimit({
    ...settings,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: (request, response) =>
      String(response.locals.userId ?? ipKeyGenerator(request.ip ?? '')),
    handler: (_request, _response, next) =>
      next(new ApiError(429, 'rate_limited', 'Too many attempts. Wait a little, then try again.')),
  });
}

function runMiddleware(handler: RequestHandler, request: Request, response: Response) {
  return new Promise<void>((resolve, reject) => {
    handler(request, response, (error: unknown) =>
      error instanceof Error ? reject(error) : resolve(),
    );
  });
}

function createHandler(dependencies: Dependencies, route: Route): RequestHandler {
  const middleware: RequestHandler[] = [];
  if (route.rateLimit) middleware.push(createRateLimiter(route.rateLimit));
  if (route.body)
    middleware.push(express.json({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }));

  return async (request, response) => {
    response.locals.routePath = route.path;
    response.status(route.status ?? 200).set('Cache-Control', 'no-store');

    const reply = await route.execute(dependencies, request, response, async (userId) => {
      response.locals.userId = userId;
      for (const handler of middleware) await runMiddleware(handler, request, response);
    });

    if (route.contentType) response.type(route.contentType).send(reply);
    else if (route.response) response.json(reply);
    else response.status(204).end();
  };
}

export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = express.Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, createHandler(dependencies, route));
  }
  return router;
}
