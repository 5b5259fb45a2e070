import type { Client } from '@/features/clients/queries';

import { buildClient } from './client-factory';
import { createProblem, type FakeServer } from './fake-server';
import { changeTour } from './tour-handlers';

declare module './fake-server' {
  interface FakeState {
    clients: Client[];
  }
}

export function registerHandlers(server: FakeServer): void {
  const { state } = server;
  state.clients = [];

  function findClient(clientId?: string): Client {
    const client = state.clients.find(({ id }) => id === clientId);
    if (!client) throw createProblem(404, 'This client was not found.');
    return client;
  }

  const getTours = (client: Client) => state.tours.filter((tour) => tour.clientId === client.id);

  server.on('get', '/clients', () => ({ items: state.clients }));
  server.on('post', '/clients', ({ body }) => {
    const client = buildClient(body);
    state.clients.push(client);
    return client;
  });
  server.on('patch', '/clients/{id}', ({ params, body }) => {
    const client = Object.assign(findClient(params.id), body);
    for (const tour of getTours(client)) tour.clientName = client.name;
    return client;
  });
  server.on('delete', '/clients/{id}', ({ params, query: { reassignTo } }) => {
    const client = findClient(params.id);
    for (const tour of getTours(client)) {
      if (!reassignTo) {
        const detail = `${client.name} still has tours. Reassign them first.`;
        throw createProblem(409, detail, { code: 'client_has_tours' });
      }
      changeTour(state, tour, { clientId: reassignTo === 'none' ? null : reassignTo });
    }
    state.clients = state.clients.filter(({ id }) => id !== client.id);
  });
}
