import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { Problem } from '../utils/problem';

function problemOf(error: unknown): Problem | undefined {
  if (error instanceof Problem) return error;
  if (error instanceof ZodError) {
    // The schemas word their own messages as sentences. Zod's are for developers, who need the place too.
    const { message = '', path = [] } = error.issues[0] ?? {};
    const worded = message.endsWith('.') ? message : `The request was not valid (${[...path, message].join(': ')}).`;
    return new Problem(400, 'invalid', worded);
  }
  // Express and its body parser mark the caller's faults with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return new Problem(413, 'too-large', 'That is too much to send at once.');
  return status < 500 ? new Problem(status, 'invalid', 'The request could not be read.') : undefined;
}

export const replyWithProblem =
  (log: Logger): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const known = problemOf(error);
    if (!known) log.error({ error, method: request.method, path: request.path }, 'A request failed');
    const { status, code, message } = known ?? new Problem(500, 'server-fault', 'The server hit a snag. Try again.');
    if (response.headersSent) response.destroy();
    else response.status(status).json({ error: { code, message } });
  };
