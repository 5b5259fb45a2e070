import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { expect, it, onTestFinished } from 'vitest';
import { createHostnameResolver } from './resolve-hostname.ts';

const RESPONSE_CODES = { noError: 0, serverFailure: 2, unknownName: 3, refused: 5 };
const HEADER_LENGTH = 12;
const TYPE_A = 1;
/** An A record for the queried name: class IN, TTL 60, address 192.0.2.1. */
const A_RECORD = Buffer.from('c00c000100010000003c0004c0000201', 'hex');

/** Builds an RFC 1035 response that repeats the question of `query`. */
function createDnsResponse(query, responseCode) {
  const questionEnd = query.indexOf(0, HEADER_LENGTH) + 5;
  const hasAnswer = responseCode === 0 && query.readUInt16BE(questionEnd - 4) === TYPE_A;
  return Buffer.concat([
    query.subarray(0, 2),
    Buffer.from([0x81, 0x80 | responseCode, 0, 1, 0, hasAnswer ? 1 : 0, 0, 0, 0, 0]),
    query.subarray(HEADER_LENGTH, questionEnd),
    hasAnswer ? A_RECORD : Buffer.alloc(0),
  ]);
}

async function resolveWithLoopbackDns(responseCode) {
  const socket = createSocket('udp4', (query, sender) =>
    socket.send(createDnsResponse(query, responseCode), sender.port, sender.address),
  ).bind(0, '127.0.0.1');
  await once(socket, 'listening');
  onTestFinished(() => socket.close());
  return createHostnameResolver([`127.0.0.1:${socket.address().port}`])('www.tours.test');
}

it('resolves a hostname that has only an IPv4 address', async () => {
  expect(await resolveWithLoopbackDns(RESPONSE_CODES.noError)).toEqual(['192.0.2.1']);
});

it('reports an unknown hostname', async () => {
  await expect(resolveWithLoopbackDns(RESPONSE_CODES.unknownName)).rejects.toMatchObject({
    code: 'hostname_not_found',
  });
});

it.each(['serverFailure', 'refused'])(
  'reports %s as a fault of the local network',
  async (name) => {
    await expect(resolveWithLoopbackDns(RESPONSE_CODES[name])).rejects.toMatchObject({
      code: 'network_unavailable',
    });
  },
);
