import { pipeline, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { Dispatcher } from 'undici';
import { createMetadataParser, type PageMetadata } from './page-metadata.ts';

const MAX_PAGE_BYTES = 1024 * 1024;
export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

/** Response headers with which bot-protection services mark a challenge or a block. */
const CHALLENGE_HEADERS = [
  'cf-mitigated',
  'x-px-blocked',
  'x-amzn-waf-action',
  'x-vercel-mitigated',
];

type Response = Dispatcher.ResponseData;

export function getHeader(response: Response, name: string): string | undefined {
  const value = response.headers[name];
  return Array.isArray(value) ? value[0] : value;
}

export function isChallenge(response: Response): boolean {
  return CHALLENGE_HEADERS.some((name) => name in response.headers);
}

/** Parses `Retry-After`, which holds either a number of seconds or an HTTP date. */
export function getRetryAfterSeconds(response: Response): number | null {
  const value = getHeader(response, 'retry-after') ?? '';
  if (/^\d+$/.test(value)) return Number(value);
  const retryTime = Date.parse(value);
  return Number.isNaN(retryTime) ? null : Math.max(0, Math.ceil((retryTime - Date.now()) / 1000));
}

/**
 * Returns null when the page's head could not be read. Reads on after the head, because a response
 * that is closed early closes its connection, and a TLS handshake costs more than the body.
 */
export async function readPageMetadata(response: Response, url: URL): Promise<PageMetadata | null> {
  const parser = createMetadataParser(url);
  const isBodyComplete = await readBody(response, MAX_PAGE_BYTES, parser.write);
  return isBodyComplete || parser.isHeadComplete() ? parser.getMetadata() : null;
}

/** Returns null when the body is incomplete or exceeds MAX_IMAGE_BYTES. */
export async function readImage(response: Response): Promise<Buffer | null> {
  if (Number(getHeader(response, 'content-length')) > MAX_IMAGE_BYTES) return null;
  const chunks: Buffer[] = [];
  const isBodyComplete = await readBody(response, MAX_IMAGE_BYTES, (chunk) => chunks.push(chunk));
  return isBodyComplete ? Buffer.concat(chunks) : null;
}

/** Returns false when the decoded body exceeds `maxBytes`, breaks off or cannot be decoded. */
function readBody(
  response: Response,
  maxBytes: number,
  onChunk: (chunk: Buffer) => void,
): Promise<boolean> {
  // The pipeline's errors also reach `finished`, through the stream that it returns.
  const body: Readable =
    getHeader(response, 'content-encoding')?.toLowerCase() === 'gzip'
      ? pipeline(response.body, createGunzip(), () => undefined)
      : response.body;
  let byteCount = 0;
  // Async iteration would copy the chunks in order to join them.
  body.on('data', (chunk: Buffer) => {
    byteCount += chunk.length;
    if (byteCount > maxBytes) body.destroy();
    else onChunk(chunk);
  });
  return finished(body).then(
    () => byteCount <= maxBytes,
    () => false,
  );
}
