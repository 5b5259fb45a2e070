import { create } from 'axios';

export type DevAccount = { email: string; label: string; description: string };
export type DevApi = ReturnType<typeof createDevApi>;

/** A client for the `/dev` routes, which only the server's dev entry mounts. */
export function createDevApi(serverUrl: string) {
  const http = create({ baseURL: `${serverUrl}/dev` });
  return {
    http,
    async listAccounts() {
      return (await http.get<{ items: DevAccount[] }>('/accounts')).data.items;
    },
    async createIdToken(email: string) {
      return (await http.post<{ idToken: string }>('/id-tokens', { email })).data.idToken;
    },
  };
}
