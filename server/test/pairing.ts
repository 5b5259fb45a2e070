import { createAgent } from './factories.ts';

export async function createPairingCode(user) {
  return (await user.post('/pairing-codes').expect(201)).body.code;
}

export function redeemCode(code, browserName = 'Chrome on Mac') {
  return createAgent().post('/extension/pair').send({ code, browserName });
}

/** Returns an agent that sends the token of a browser paired by `user`. */
export async function pairExtension(user, browserName?) {
  const code = await createPairingCode(user);
  const { token } = (await redeemCode(code, browserName).expect(201)).body;
  return Object.assign(createAgent(token), { token });
}
