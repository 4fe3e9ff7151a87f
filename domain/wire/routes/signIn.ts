import { grant, loginBody, verifyBody } from '../auth';
import type { RouteTable } from './definition';

export const SIGN_IN_ROUTES = {
  'POST /auth/login': {
    summary: 'Sign in as a store or an admin',
    access: 'anyone',
    body: loginBody,
    answer: grant,
  },
  'POST /auth/verify': {
    summary: "Check the signed-in account's password again, which unlocks an admin's sign-in",
    access: 'signed_in',
    body: verifyBody,
    status: 204,
  },
  'POST /auth/lock': {
    summary: 'Lock this sign-in until its password is checked again',
    access: 'admin',
    status: 204,
  },
  'POST /auth/logout': {
    summary: 'End this sign-in',
    access: 'signed_in',
    status: 204,
  },
} satisfies RouteTable;
