import { createApi } from './api';
import { serverUrlItem, tokenItem } from './storage';

/** Returns a client for the server that this browser is paired with. */
export async function loadApi() {
  return createApi({
    serverUrl: await serverUrlItem.getValue(),
    token: await tokenItem.getValue(),
  });
}
