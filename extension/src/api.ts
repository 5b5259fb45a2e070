import createClient from 'openapi-fetch';
import type { paths } from '../../src/api/schema';

/** Below the 30 seconds after which the browser ends a background worker that awaits a reply. */
const REQUEST_TIMEOUT_MS = 25_000;
const NO_RESPONSE_STATUS = 0;

type ImportOperation = paths['/imports/links']['post'];
export type ImportResult = ImportOperation['responses'][200]['content']['application/json'];
export type ImportLink = { url: string; title?: string };

interface Connection {
  serverUrl: string;
  token: string | null;
}

/** `message` is written for the user. */
class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** An error from the background worker keeps its fields but loses its class. */
function isApiError(error: unknown): error is ApiError {
  return error instanceof Error && error.name === 'ApiError';
}

export function isRevokedError(error: unknown): boolean {
  return isApiError(error) && error.status === 401;
}

export function isNetworkError(error: unknown): boolean {
  return isApiError(error) && error.status === NO_RESPONSE_STATUS;
}

export function isValidationError(error: unknown): boolean {
  return isApiError(error) && error.status === 400;
}

export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : 'Something went wrong. Try again.';
}

async function getData<Data>(
  request: Promise<{ data?: Data; error?: { detail?: string }; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request.catch(() => {
    throw new ApiError(NO_RESPONSE_STATUS, 'Can’t reach Panokeep. Check your connection.');
  });
  // openapi-fetch sets `data` exactly when the status is ok and the route has a body.
  if (response.ok) return data as Data;
  throw new ApiError(response.status, error?.detail ?? 'The server gave an unexpected answer.');
}

export function createApi({ serverUrl, token }: Connection) {
  const client = createClient<paths>({
    baseUrl: serverUrl,
    credentials: 'omit',
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: (request) => fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
  });
  return {
    pair: (code: string, browserName: string) =>
      getData(client.POST('/extension/pair', { body: { code, browserName } })),
    disconnect: () =>
      getData(client.POST('/extension/disconnect', { body: { token: token ?? '' } })),
    getSettings: () => getData(client.GET('/extension/settings')),
    identifyLinks: (links: string[]) =>
      getData(client.POST('/extension/identify-links', { body: { links } })),
    previewImport: (links: ImportLink[]) =>
      getData(client.POST('/imports/links/preview', { body: { links } })),
    importLinks: (links: ImportLink[]) =>
      getData(client.POST('/imports/links', { body: { links } })),
  };
}
