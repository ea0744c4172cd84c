// Serves the browser build of the app at /app/.
import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { WEB_APP_DIR } from '../locations';
import type { Routes } from './routes';
import { contentPolicy } from './security-headers';

const APP_POLICY = contentPolicy({
  'script-src': "'self'",
  'connect-src': "'self' blob: data:",
  'font-src': "'self'",
  // react-native-web writes its style sheet at run time.
  'style-src': "'self' 'unsafe-inline'",
  // Files are fetched with the member's token and shown from memory.
  'img-src': "'self' blob: data:",
  'frame-src': 'blob:',
  'object-src': 'blob:',
});

const HASHED_NAME = /[0-9a-f]{32}/;

export const webAppRoutes: Routes = async (app) => {
  await app.register(fastifyStatic, {
    root: WEB_APP_DIR,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });
  const options = { config: { access: 'anyone' }, schema: { hide: true } } as const;

  for (const path of ['/', '/app']) app.get(path, options, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
    const path = request.params['*'];
    if (!extname(path)) return reply.header('content-security-policy', APP_POLICY).sendFile('index.html');
    return reply.sendFile(
      path,
      HASHED_NAME.test(path) ? { maxAge: '1y', immutable: true } : { maxAge: '1d' },
    );
  });
};
