import { defineRoute } from '../../http/route.ts';
import { deleteAccount } from './service.ts';

export const accountRoutes = [
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: "Delete the caller's account and, for an owner, the studio with all its records",
    access: 'user',
    handle: ({ dependencies, caller }) => deleteAccount(dependencies, caller),
  }),
];
