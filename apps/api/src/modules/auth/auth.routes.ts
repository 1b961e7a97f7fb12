import { codeBodySchema, grantSchema, refreshBodySchema, verifyBodySchema } from '@pilfer/shared/schemas';
import type { Endpoint } from '../../utils/endpoint';
import { onCode, onRefresh, onSignOut, onVerify } from './auth.controller';

export const authRoutes: Endpoint[] = [
  {
    method: 'post',
    path: '/auth/code',
    summary: 'Send a sign-in code by e-mail',
    open: true,
    limit: 'sign-in',
    body: codeBodySchema,
    controller: onCode,
  },
  {
    method: 'post',
    path: '/auth/verify',
    summary: 'Swap a code for tokens, making the account if it is new',
    open: true,
    limit: 'sign-in',
    body: verifyBodySchema,
    reply: grantSchema,
    controller: onVerify,
  },
  {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Swap a refresh token for new tokens',
    open: true,
    body: refreshBodySchema,
    reply: grantSchema,
    controller: onRefresh,
  },
  {
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the sign-in that a refresh token belongs to',
    open: true,
    body: refreshBodySchema,
    controller: onSignOut,
  },
];
