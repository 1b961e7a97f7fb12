import { extname } from 'node:path';
import express, { Router } from 'express';
import { notFound } from '../utils/problem';

/** Expo puts a hash of the content in the names of its bundles and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the phone app's web build. Any path that is not a file is one of the app's own screens. */
export function serveWebApp(root: string): Router {
  // Fonts are exported under `.pnpm`.
  const dotfiles = 'allow';
  const files = express.static(root, {
    dotfiles,
    redirect: false,
    setHeaders: (response, path) =>
      response.setHeader('Cache-Control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });
  return Router()
    .use(files)
    .get('/{*screen}', (request, response, next) => {
      if (extname(request.path) || request.accepts(['html', 'json']) !== 'html') return next();
      response.sendFile('index.html', { root, dotfiles }, (error) => error && next(notFound('page')));
    });
}
