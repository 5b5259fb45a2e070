import { isAxiosError } from 'axios';
import { z } from 'zod';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';
const GATEWAY_STATUSES = [502, 503, 504];

const problemSchema = z.looseObject({
  status: z.number(),
  code: z.string(),
  detail: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});

/** RFC 9457 problem details. Extension members such as `existingTour` are kept. */
export type Problem = z.infer<typeof problemSchema>;

/** The server refused a request. `message` is fit to show to the user. */
export class ApiError extends Error {
  readonly name = 'ApiError';
  readonly status: number;
  readonly code: string;
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail);
    this.status = problem.status;
    this.code = problem.code;
    this.problem = problem;
  }
}

/** A request timed out or did not reach the server. */
export class NetworkError extends Error {
  readonly name = 'NetworkError';

  constructor() {
    super('Panokeep can’t be reached. Check your connection and try again.');
  }
}

export function isApiError(error: unknown, status?: number): error is ApiError {
  return error instanceof ApiError && (status === undefined || error.status === status);
}

export function getErrorMessage(error: unknown): string {
  const isUserFacing = error instanceof ApiError || error instanceof NetworkError;
  return isUserFacing ? error.message : UNEXPECTED_ERROR_MESSAGE;
}

/** Returns the server's validation message for `field`, if `error` holds one. */
export function getFieldErrorMessage(error: unknown, field: string): string | undefined {
  if (!isApiError(error)) return undefined;
  return error.problem.errors?.find((fieldError) => fieldError.field === field)?.message;
}

/** Converts an axios failure to `ApiError` or `NetworkError`. Cancellations pass through. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  if (!error.response) return new NetworkError();

  const { status, data } = error.response;
  const problem = problemSchema.safeParse(data);
  if (problem.success) return new ApiError(problem.data);
  if (GATEWAY_STATUSES.includes(status)) return new NetworkError();
  return new ApiError({ status, code: 'unexpected_response', detail: UNEXPECTED_ERROR_MESSAGE });
}
