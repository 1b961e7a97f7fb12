import { codeBodySchema, refreshBodySchema, verifyBodySchema } from '@pilfer/shared/schemas';
import type { OpenCall } from '../../utils/endpoint';
import { mailCode } from './auth.codes';
import { endSignIn, rotateTokens, signInWithCode } from './auth.service';

export const onCode = ({ backend, request }: OpenCall) => mailCode(backend, codeBodySchema.parse(request.body).email);

export function onVerify({ backend, request }: OpenCall) {
  const { email, code } = verifyBodySchema.parse(request.body);
  return signInWithCode(backend, email, code);
}

export const onRefresh = ({ backend, request }: OpenCall) =>
  rotateTokens(backend, refreshBodySchema.parse(request.body).refreshToken);

export const onSignOut = ({ backend, request }: OpenCall) =>
  endSignIn(backend, refreshBodySchema.parse(request.body).refreshToken);
