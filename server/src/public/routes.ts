// The pages that parents see. They need no account, and each works without JavaScript.
import { LIMITS } from '@bunting/core';
import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import rateLimit from '@fastify/rate-limit';
import type { FastifyError } from 'fastify';
import { Refusal } from '../http/refusal';
import type { Routes } from '../http/routes';
import { toRefusal } from '../http/to-refusal';
import { catalogs } from '../volunteers/words/catalogs';
import { sendPage } from './pages/page';
import { problemPage } from './pages/problem-page';
import { selfServiceRoutes } from './self-service-routes';
import { signupRoutes } from './signup-routes';
import { languageOf, wantsJson } from './visitor';

export const publicRoutes: Routes = async (app) => {
  await app.register(formbody, { bodyLimit: LIMITS.bodyBytes });
  await app.register(cookie);
  await app.register(rateLimit, { global: false });

  const limitPosts = app.rateLimit({
    max: LIMITS.publicPosts.max,
    timeWindow: LIMITS.publicPosts.minutes * 60_000,
    keyGenerator: (request) => `${request.ip} ${(request.params as { slug?: string }).slug?.toLowerCase()}`,
    errorResponseBuilder: () => new Refusal(429, 'too_many_requests', catalogs.en.problems.tooBusy.text),
  });
  app.addHook('onRoute', (route) => {
    if (route.method === 'POST') route.onRequest = limitPosts;
  });

  app.setErrorHandler((error: FastifyError | Refusal, request, reply) => {
    const refusal = toRefusal(error, request);
    reply.status(refusal.status);
    return wantsJson(request)
      ? reply.send(refusal.body)
      : sendPage(reply, problemPage(refusal.status, languageOf(request)));
  });

  await app.register(signupRoutes);
  await app.register(selfServiceRoutes);
};
