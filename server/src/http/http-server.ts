import { LIMITS } from '@bunting/core';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, {
  LogController,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Parts } from '../parts';
import { hangUpWhenClosing } from './closing';
import { logOptions } from './log-options';
import { Refusal } from './refusal';
import { securityHeaders } from './security-headers';
import { toRefusal } from './to-refusal';

const SLOWEST_UPLOAD_MS = 10 * 60_000;

function answerError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request);
  reply.status(refusal.status).type('application/json').send(refusal.body);
}

/** Fastify with what every route shares, and no routes. */
export async function createHttpServer(parts: Parts): Promise<FastifyInstance> {
  const headers = securityHeaders(parts.publicUrl);
  const app = Fastify({
    logger: logOptions(parts.logLevel),
    // Requests' addresses hold volunteers' tokens.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: parts.trustedProxies.length > 0 && parts.trustedProxies,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: SLOWEST_UPLOAD_MS,
    // A request that was already on its way gets its real answer.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply: FastifyReply) =>
      answerError(error, request, reply.headers(headers)),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is nothing at this address.');
  });

  hangUpWhenClosing(app);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  if (parts.appOrigins.length > 0) {
    await app.register(cors, {
      origin: parts.appOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  return app;
}
