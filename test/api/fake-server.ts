import { readdirSync } from 'node:fs';

import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { ApiError, type Problem } from '@/api/errors';
import type { Method, Path, RequestBody, ResponseBody } from '@/api/types';

/** Each `*-handlers.ts` file adds its own records to this interface and initialises them. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- extended by declaration merging
export interface FakeState {}

type FakeRequest<Body> = {
  /** Path parameters by name. */
  params: Record<string, string | undefined>;
  query: Record<string, string | undefined>;
  headers: InternalAxiosRequestConfig['headers'];
  body: Body;
};

type Handler<Body, Result> = (request: FakeRequest<Body>) => Result | Promise<Result>;
type Route = { method: Method; template: string; handle(request: FakeRequest<unknown>): unknown };

/** Throw the result from a handler to answer with problem details. */
export function createProblem(status: number, detail: string, members: Partial<Problem> = {}) {
  return new ApiError({ status, code: 'refused', detail, ...members });
}

function matchPath(template: string, url: string) {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(url);
  return match && { ...match.groups };
}

/** An in-memory API behind an axios adapter. It holds no business rules. */
export class FakeServer {
  readonly state = {} as FakeState;
  /** Requests that had no handler. `renderApp` fails a test that leaves any. */
  readonly unhandledRequests: string[] = [];
  /** When false, requests time out although the device has a connection. */
  isReachable = true;
  private readonly routes: Route[] = [];
  private readonly requests: (FakeRequest<unknown> & Pick<Route, 'method' | 'template'>)[] = [];

  /** Handles a route. A later handler replaces an earlier one. */
  on<M extends Method, P extends Path<M>>(
    method: M,
    template: P,
    handle: Handler<
      RequestBody<M, P>,
      ResponseBody<M, P> | (undefined extends ResponseBody<M, P> ? void : never)
    >,
  ): void {
    this.routes.unshift({ method, template, handle });
  }

  /** Answers a route with problem details. Returns a function that restores the route. */
  fail<M extends Method>(
    method: M,
    template: Path<M>,
    problem = createProblem(500, 'Server error.'),
  ) {
    const route = { method, template, handle: () => Promise.reject(problem) };
    this.routes.unshift(route);
    return () => void this.routes.splice(this.routes.indexOf(route), 1);
  }

  getRequests<M extends Method>(method: M, template: Path<M>) {
    return this.requests.filter(
      (request) => request.method === method && request.template === template,
    );
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      // Serialising copies the result, so the app never shares an object with `state`.
      return { ...response, data: JSON.stringify(await this.dispatch(config)) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const refusal = { ...response, status: error.status, data: error.problem };
      throw new AxiosError(error.message, undefined, config, undefined, refusal);
    }
  };

  private dispatch({
    method,
    url = '',
    params: query = {},
    headers,
    data,
  }: InternalAxiosRequestConfig) {
    for (const route of this.routes) {
      const params = route.method === method && matchPath(route.template, url);
      if (!params) continue;
      const request = {
        params,
        query,
        headers,
        body: typeof data === 'string' ? JSON.parse(data) : data,
      };
      this.requests.push({ ...request, method: route.method, template: route.template });
      return route.handle(request);
    }
    this.unhandledRequests.push(`${method} ${url}`);
    throw createProblem(404, `No fake handler for ${method} ${url}`);
  }
}

/** Registers every `*-handlers.ts` file of this directory, then applies `initialState`. */
export function createFakeServer(initialState: Partial<FakeState> = {}): FakeServer {
  const server = new FakeServer();
  for (const fileName of readdirSync(__dirname).filter((name) => name.endsWith('-handlers.ts'))) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Jest has no dynamic import
    require(`./${fileName}`).registerHandlers(server);
  }
  Object.assign(server.state, initialState);
  return server;
}
