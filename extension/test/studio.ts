import { randomUUID } from 'node:crypto';

/** Creates an owner with an empty studio, and makes the requests that the phone app would. */
export async function createStudio(serverUrl, plan) {
  let accessToken;

  async function request(method, path, body?) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} failed: ${await response.text()}`);
    return response.status === 204 ? null : response.json();
  }

  const slug = `north-${randomUUID().slice(0, 8)}`;
  const identity = await request('POST', '/dev/id-tokens', { email: `maya@${slug}.example` });
  ({ accessToken } = await request('POST', '/auth/google', identity));
  await request('POST', '/studios', { name: 'North Lens', slug, timeZone: 'UTC' });
  if (plan !== 'free') {
    await request('POST', '/billing/verify', await request('POST', '/dev/receipts', { plan }));
  }

  return {
    request,
    createPairingCode: async () => (await request('POST', '/pairing-codes')).code,
    listTours: async () => (await request('GET', '/tours')).items,
  };
}
