import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import type { Policy } from '../config/policy';
import type { Endpoint } from '../utils/endpoint';
import { Problem } from '../utils/problem';

const limiter = (message: string, options: Partial<Options>) =>
  rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new Problem(429, 'too-many-requests', message)),
    ...options,
  });

export const rateLimits = (policy: Policy): Record<NonNullable<Endpoint['limit']>, RequestHandler> => ({
  'sign-in': limiter('Too many tries. Wait a minute and try again.', {
    windowMs: 60_000,
    limit: policy.signInCallsPerMinute,
  }),
  heavy: limiter('That is a lot for one hour. Try again later.', {
    windowMs: 60 * 60_000,
    limit: policy.heavyCallsPerHour,
    keyGenerator: (_request, response) => response.locals.caller.accountId,
  }),
});
