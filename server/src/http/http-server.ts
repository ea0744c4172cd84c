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
import { Refusal } from './refusal';
import { securityHeaders } from './security-headers';
import { toRefusal } from './to-refusal';

function answerError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error, request);
  reply.status(refusal.status).type('application/json').send(refusal.body);
}

/** Fastify with what every route shares, and no routes. */
export async function createHttpServer(parts: Parts): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: parts.logLevel },
    // Requests' addresses hold volunteers' tokens.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: parts.trustedProxies.length > 0 && parts.trustedProxies,
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is nothing at this address.');
  });

  const headers = securityHeaders(parts.publicUrl);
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
