interface FieldError {
  field: string;
  message: string;
}

/** A refusal, sent as RFC 9457 problem details. The app shows `detail` to the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extensions: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}

export class ValidationError extends ApiError {
  constructor(errors: FieldError[]) {
    const detail = errors[0]?.message ?? 'The request is not valid.';
    super(400, 'validation_failed', detail, { errors });
  }
}

export function createFieldError(field: string, message: string): ValidationError {
  return new ValidationError([{ field, message }]);
}

export class UnauthenticatedError extends ApiError {
  constructor() {
    super(401, 'unauthenticated', 'Sign in to continue.');
  }
}

export class ForbiddenError extends ApiError {
  constructor(detail: string) {
    super(403, 'forbidden', detail);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName: string) {
    super(404, 'not_found', `This ${resourceName} was not found. It may have been deleted.`);
  }
}

/** A service that the request needs cannot be reached. `cause` is logged and not sent. */
export class UnavailableError extends ApiError {
  constructor(code: string, detail: string, cause: unknown) {
    super(503, code, detail);
    this.cause = cause;
  }
}
