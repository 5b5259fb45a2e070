import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL, since feed and thumbnail URLs are secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      const fields = {
        method: request.method,
        route: String(response.locals.routePath ?? 'unmatched'),
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTimeMs),
      };
      logger.info(fields, 'Request completed');
    });
    next();
  };
}
