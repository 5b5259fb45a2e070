import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from './errors.ts';

/** Express and its body parsers mark the caller's mistakes with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | null {
  const status = error instanceof Error && 'status' in error ? error.status : null;
  return typeof status === 'number' && status >= 400 && status < 500 ? status : null;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = getClientErrorStatus(error);
  if (status === 413) return new ApiError(413, 'too_large', 'This is too large to send.');
  if (status) return new ApiError(status, 'malformed_request', 'The request could not be read.');
  return new ApiError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const { status, code, message, extensions, cause } = toApiError(error);
    if (status >= 500) logger.error({ error: cause ?? error }, 'Request failed');
    if (response.headersSent) return next(error);

    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message, ...extensions });
  };
}
