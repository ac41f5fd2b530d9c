import express, { type Response, Router } from 'express';

import { API_PATHS } from '../../contract/paths';

/** The build puts a hash of the content in these files' names. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const FILE_PATH = /\.\w+$/;

/** The page and the service worker are checked on each use, or no update would be noticed. */
function setCaching(response: Response, file: string): void {
  response.set(
    'Cache-Control',
    HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
}

/** The built web app. Any address that is neither a file nor the API's is one of its screens. */
export function webAppRoutes(root: string): Router {
  return Router()
    .use(express.static(root, { setHeaders: setCaching, redirect: false }))
    .get('/*screen', ({ path }, response, next) => {
      if (API_PATHS.test(path) || FILE_PATH.test(path)) return next();
      setCaching(response, 'index.html');
      response.sendFile('index.html', { root });
    });
}
