import { extname } from 'node:path';

import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** The build puts a hash of the content into the names of these files. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

export function webAppRouter(directory: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  router.use(
    '/app',
    expressStaticGzip(directory, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        setHeaders: (response, file) =>
          response.setHeader(
            'Cache-Control',
            HASHED_FILE.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      },
    }),
  );
  router.get('/app/*screen', (request, response, next) => {
    if (extname(request.path)) return next();
    response.sendFile('index.html', { root: directory, headers: { 'Cache-Control': 'no-cache' } });
  });
  return router;
}
