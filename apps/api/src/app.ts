import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Backend } from './backend';
import { replyWithProblem } from './middleware/errors';
import { serveWebApp } from './middleware/web-app';
import { mountEndpoints } from './routes';
import { notFound } from './utils/problem';

const securityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // The web build holds picked files as blob: and data: addresses.
      imgSrc: ["'self'", 'blob:', 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A preview on the local network is plain HTTP.
      upgradeInsecureRequests: null,
    },
  },
});

const requestLog = ({ log }: Backend) =>
  pinoHttp({
    logger: log,
    serializers: {
      req: ({ method, url }: { method: string; url: string }) => ({ method, path: url.split('?')[0] }),
      res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
    },
  });

export function createApp(backend: Backend, options: { webDir?: string; trustedProxies?: number }): Express {
  const app = express()
    .set('etag', false)
    .set('trust proxy', options.trustedProxies || false);
  if (backend.log.isLevelEnabled('info')) app.use(requestLog(backend));
  // Any origin may call: nothing is granted without a bearer token, which a browser never adds by itself.
  app.use(securityHeaders, cors({ maxAge: 7200 }), compression());
  mountEndpoints(app, backend);
  if (options.webDir !== undefined) app.use(serveWebApp(options.webDir));
  app.use((_request, _response, next) => next(notFound('address')));
  return app.use(replyWithProblem(backend.log));
}
