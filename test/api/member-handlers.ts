import { randomUUID } from 'node:crypto';

import type { Invite, Member, ReceivedInvite } from '@/features/members/queries';

import type { FakeServer } from './fake-server';

declare module './fake-server' {
  interface FakeState {
    /** Everyone in the studio except `me`. */
    teammates: Member[];
    invites: Invite[];
    receivedInvites: ReceivedInvite[];
  }
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: randomUUID(),
    email: 'sam@northlens.example',
    displayName: 'Sam Okafor',
    role: 'member',
    ...overrides,
  };
}

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    id: randomUUID(),
    email: 'jo@northlens.example',
    isEmailSent: true,
    shareText: 'You are invited to join North Lens on Panokeep.',
    createdAt: '2027-01-08T12:00:00.000Z',
    ...overrides,
  };
}

export function registerHandlers(server: FakeServer): void {
  const { state } = server;
  state.teammates = [];
  state.invites = [];
  state.receivedInvites = [];

  server.on('get', '/members', () => ({ items: [state.me, ...state.teammates] }));
  server.on('delete', '/members/{id}', ({ params }) => {
    state.teammates = state.teammates.filter(({ id }) => id !== params.id);
  });

  server.on('get', '/invites', () => ({ items: state.invites }));
  server.on('post', '/invites', ({ body }) => {
    const invite = buildInvite(body);
    state.invites.push(invite);
    return invite;
  });
  server.on('post', '/invites/{id}/resend', () => undefined);
  server.on('delete', '/invites/{id}', ({ params }) => {
    state.invites = state.invites.filter(({ id }) => id !== params.id);
  });

  server.on('get', '/me/invites', () => ({ items: state.receivedInvites }));
  server.on('delete', '/me/invites/{id}', ({ params }) => {
    state.receivedInvites = state.receivedInvites.filter(({ id }) => id !== params.id);
  });
}
