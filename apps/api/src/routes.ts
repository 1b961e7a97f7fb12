import { PUSH_LIMITS } from '@pilfer/shared/schemas';
import express, { type Express, type RequestHandler } from 'express';
import type { Backend } from './backend';
import { rateLimits } from './middleware/rate-limits';
import { aboutRoutes } from './modules/about/about.routes';
import { accountRoutes } from './modules/account/account.routes';
import { authRoutes } from './modules/auth/auth.routes';
import { createCallerCheck } from './modules/auth/auth.service';
import { courseRoutes } from './modules/courses/courses.routes';
import { materialRoutes } from './modules/materials/materials.routes';
import { outlineRoutes } from './modules/outlines/outlines.routes';
import { syncRoutes } from './modules/sync/sync.routes';
import type { Endpoint } from './utils/endpoint';

const FEATURES = [syncRoutes, authRoutes, accountRoutes, courseRoutes, materialRoutes, outlineRoutes].flat();
export const ENDPOINTS = [...FEATURES, ...aboutRoutes(FEATURES)];

const ENVELOPE_BYTES = 4096;

const answerWith =
  (backend: Backend, { controller }: Endpoint): RequestHandler =>
  async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    const reply = await controller({ backend, request, response, caller: response.locals.caller });
    if (response.headersSent) return;
    if (reply === undefined) response.status(204).end();
    else response.json(reply);
  };

/** The caller is checked before a body is read, so a stranger cannot make the server take in a large one. */
export function mountEndpoints(app: Express, backend: Backend): void {
  const limits = rateLimits(backend.policy);
  const callerOf = createCallerCheck(backend);
  const authenticate: RequestHandler = async (request, response, next) => {
    response.locals.caller = await callerOf(request.headers.authorization);
    next();
  };
  for (const endpoint of ENDPOINTS) {
    const { method, path, open, limit, body } = endpoint;
    app[method](path, [
      ...(open ? [] : [authenticate]),
      ...(limit ? [limits[limit]] : []),
      ...(body ? [express.json({ limit: ENVELOPE_BYTES + (open ? 0 : PUSH_LIMITS.bytes) })] : []),
      answerWith(backend, endpoint),
    ]);
  }
}
