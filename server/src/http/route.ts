import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { authenticateRequest, type Access, type CallerByAccess } from './authentication.ts';
import { NotFoundError, ValidationError } from './errors.ts';

const MAX_FIELD_ERROR_COUNT = 20;

interface RouteSettings {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form: /tours/{id}. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The JSON reply. A route with neither this nor contentType answers 204. */
  response?: z.ZodType;
  status?: 200 | 201;
  /** The media type of a reply that is not JSON. The handler returns a string or a Buffer. */
  contentType?: string;
  /** Raises the 100 KB limit on the JSON body. */
  maxBodyBytes?: number;
  /** Counted per user, or per IP address on a public route. */
  rateLimit?: { limit: number; windowMs: number };
}

export const BULK_BODY_BYTES = 2_000_000;

interface RouteContext<RouteAccess extends Access, Params, Query, Body> {
  dependencies: Dependencies;
  caller: CallerByAccess[RouteAccess];
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  /** For headers and the status only: the handler's return value is the body. */
  response: Response;
}

interface RouteDefinition<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Reply extends z.ZodType,
> extends RouteSettings {
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  response?: Reply;
  handle: (
    context: RouteContext<RouteAccess, z.output<Params>, z.output<Query>, z.output<Body>>,
  ) => NoInfer<z.output<Reply> | Promise<z.output<Reply>>>;
}

/** Runs after authentication, given the caller's user id. It applies the rate limit and reads the body. */
type PrepareRequest = (userId: string | undefined) => Promise<void>;

export interface Route extends RouteSettings {
  execute(
    dependencies: Dependencies,
    request: Request,
    response: Response,
    prepareRequest: PrepareRequest,
  ): Promise<unknown>;
}

function parseInput<Schema extends z.ZodType>(schema: Schema | undefined, input: unknown) {
  const result = schema?.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'This is required.' : undefined),
  });
  if (result?.error) {
    const issues = result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT);
    throw new ValidationError(
      issues.map(({ path, message }) => ({ field: path.join('.'), message })),
    );
  }
  // A handler cannot read an input for which it declared no schema.
  return result?.data as z.output<Schema>;
}

/** One definition gives the route's validation, its handler's types and its OpenAPI entry. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Reply extends z.ZodType,
>({ handle, ...settings }: RouteDefinition<RouteAccess, Params, Query, Body, Reply>): Route {
  return {
    ...settings,
    async execute(dependencies, request, response, prepareRequest) {
      const caller = await authenticateRequest(dependencies, request, settings.access);
      await prepareRequest(caller?.userId);
      if (settings.params?.shape.id && !settings.params.safeParse(request.params).success) {
        throw new NotFoundError('record');
      }
      return handle({
        dependencies,
        caller,
        params: parseInput(settings.params, request.params),
        query: parseInput(settings.query, request.query),
        body: parseInput(settings.body, request.body),
        request,
        response,
      });
    },
  };
}
