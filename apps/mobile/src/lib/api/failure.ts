import { problemSchema } from '@pilfer/shared/schemas';
import { isAxiosError } from 'axios';

/**
 * - `unreachable`: no answer, or a passing fault. Try again later.
 * - `signed-out`: the tokens are no longer good.
 * - `refused`: the server said no, and would again.
 */
type FailureKind = 'unreachable' | 'signed-out' | 'refused';

/** Every failed call rejects with this. The message is fit to show. */
export class CallFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly status: number | null = null,
    readonly code: string | null = null,
  ) {
    super(message);
  }
}

export const signedOut = () => new CallFailure('signed-out', 'Sign in again to carry on.', 401);

export function asCallFailure(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) {
    const slow = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new CallFailure('unreachable', slow ? 'The server took too long to answer.' : 'Needs connection.');
  }
  const { status, data } = error.response;
  const problem = problemSchema.safeParse(data).data?.error;
  const passing = status >= 500 || status === 408 || status === 429;
  const message = problem?.message ?? `The server could not do that (error ${status}).`;
  return new CallFailure(passing ? 'unreachable' : 'refused', message, status, problem?.code);
}
