import { onlineManager } from '@tanstack/react-query';
import { create, type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, convertAxiosError, isApiError, NetworkError } from './errors';
import { createSessionStore, type Session, type Tokens } from './session-store';
import type { Method, Path, RequestInput, ResponseBody } from './types';

const DEFAULT_TIMEOUT_MS = 15_000;

type RequestOptions = {
  signal?: AbortSignal;
  timeoutMs?: number;
  headers?: Record<string, string>;
  /** Sends the last ETag of this URL, and returns the previous body when the answer is 304. */
  isConditional?: boolean;
  /** Sends no access token, and so never waits for a refresh. */
  isPublic?: boolean;
};

type RequestArguments<Input> = object extends Input
  ? [options?: Input & RequestOptions]
  : [options: Input & RequestOptions];

type UntypedInput = { path?: unknown; query?: unknown; body?: unknown };

export type ApiClient = ReturnType<typeof createApiClient>;

function interpolatePath(template: string, parameters: unknown): string {
  return Object.entries(parameters ?? {}).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(String(value))),
    template,
  );
}

/** Creates the app's only HTTP client. Paths, inputs and results are typed by the OpenAPI file. */
export function createApiClient({ baseUrl, adapter }: { baseUrl: string; adapter?: AxiosAdapter }) {
  const http = create({
    baseURL: baseUrl,
    adapter,
    validateStatus: (status) => status < 300 || status === 304,
  });
  const sessionStore = createSessionStore();
  const conditionalResponses = new Map<string, AxiosResponse>();
  let pendingRefresh: Promise<void> | null = null;

  sessionStore.subscribe(() => {
    if (!sessionStore.getSnapshot()) conditionalResponses.clear();
  });

  async function send<Body>(config: AxiosRequestConfig, session?: Session) {
    const authorization = session && { Authorization: `Bearer ${session.accessToken}` };
    try {
      const response = await http.request<Body, AxiosResponse<Body>>({
        ...config,
        timeout: config.timeout ?? DEFAULT_TIMEOUT_MS,
        headers: { ...config.headers, ...authorization },
      });
      onlineManager.setOnline(true);
      return response;
    } catch (axiosError) {
      const error = convertAxiosError(axiosError);
      if (error instanceof NetworkError) onlineManager.setOnline(false);
      if (isApiError(error)) onlineManager.setOnline(true);
      throw error;
    }
  }

  function requestTokens(refreshToken: string) {
    const config = { method: 'post', url: '/auth/refresh', data: { refreshToken } };
    // If only the reply was lost, the server accepts refreshToken for just 60 more seconds. The
    // next request of a background task comes later than that, and would end the session.
    return send<Tokens>(config).catch((error: unknown) => {
      if (error instanceof NetworkError) return send<Tokens>(config);
      throw error;
    });
  }

  async function rotateTokens() {
    const session = await sessionStore.load();
    if (!session) return;
    // The user can sign out while the request is in flight; its result must then be ignored.
    const isSessionCurrent = () => sessionStore.getSnapshot() === session;
    try {
      const response = await requestTokens(session.refreshToken);
      if (isSessionCurrent()) await sessionStore.save(response.data);
    } catch (error) {
      // Only a rejection ends the session. A timeout or 5xx keeps it for a later attempt.
      if (isApiError(error, 401) && isSessionCurrent()) await sessionStore.clear();
      throw error;
    }
  }

  /** Concurrent callers share one request. */
  function refreshSession(): Promise<void> {
    pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = null));
    return pendingRefresh;
  }

  async function sendAuthorized<Body>(config: AxiosRequestConfig) {
    const session = await sessionStore.load();
    if (!session) return send<Body>(config);

    if (session.accessTokenExpiresAt > Date.now()) {
      try {
        return await send<Body>(config, session);
      } catch (error) {
        if (!isApiError(error, 401)) throw error;
      }
    }

    if (sessionStore.getSnapshot() === session) await refreshSession();
    const refreshedSession = sessionStore.getSnapshot();
    // A request is never sent as another account that has signed in meanwhile.
    if (refreshedSession?.userId !== session.userId) {
      throw new ApiError({ status: 401, code: 'unauthenticated', detail: 'Sign in to continue.' });
    }
    return send<Body>(config, refreshedSession);
  }

  async function sendConditional<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const uri = http.getUri(config);
    const previousResponse = conditionalResponses.get(uri);
    const headers = { ...config.headers, 'If-None-Match': previousResponse?.headers.etag };
    const response = await sendAuthorized<Body>({ ...config, headers });
    if (response.status === 304 && previousResponse) return previousResponse;
    conditionalResponses.set(uri, response);
    return response;
  }

  function selectSender({ isPublic, isConditional }: RequestOptions): typeof sendAuthorized {
    if (isPublic) return send;
    return isConditional ? sendConditional : sendAuthorized;
  }

  function createMethod<M extends Method>(method: M) {
    return async <P extends Path<M>>(
      template: P,
      ...[options]: RequestArguments<RequestInput<M, P>>
    ): Promise<ResponseBody<M, P>> => {
      const input: UntypedInput & RequestOptions = options ?? {};
      const sendRequest = selectSender(input);
      const response = await sendRequest<ResponseBody<M, P>>({
        method,
        url: interpolatePath(template, input.path),
        params: input.query,
        data: input.body,
        headers: input.headers,
        signal: input.signal,
        timeout: input.timeoutMs,
      });
      return response.data;
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    baseUrl,
    sessionStore,
    refreshSession,
  };
}
