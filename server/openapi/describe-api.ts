import { can, errorBodySchema, newNoteSchema, newUploadSchema, ROLES } from '@bunting/core';
import swagger from '@fastify/swagger';
import Fastify, { type FastifySchema, type RouteOptions } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../package.json';
import type { Access } from '../src/http/routes';
import { answersOf } from './answers';
import { listRoutes, nameOf } from './route-list';

const INTRODUCTION = [
  'Sign in with `POST /auth/code` and `POST /auth/verify`, and send the token as a bearer header.',
  "Without a valid token the answer is 401, for too low a role 403, and for another organization's record 404.",
  "Times are written on the organization's wall clock, as `2027-10-23T14:00`. Amounts are whole cents.",
  'A create may carry its own `id`, so that sending it again makes no second record.',
  "The volunteers' routes answer with pages, also for errors, unless the request sends or asks for JSON.",
].join('\n\n');

const ERROR = {
  description: 'Refused or failed',
  content: { 'application/json': { schema: { $ref: 'Error#' } } },
};

function whoMayCall(access: Access | undefined, url: string): string {
  if (access === 'signedIn') return 'any signed-in member';
  if (access === undefined || access === 'anyone')
    return url.includes(':token') ? "anyone who has the volunteer's private link" : 'anyone';
  const roles = ROLES.filter((role) => can({ role }, access)).map((role) => `${role}s`);
  return `the organization's ${new Intl.ListFormat('en').format(roles)}`;
}

function inputSchema(schema: z.ZodType): object {
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

/** The bodies that are not only JSON. */
function mixedBodyOf(route: RouteOptions, schema: unknown): object | undefined {
  if (nameOf(route) === 'POST /events/:eventId/files') {
    const upload = newUploadSchema.partial({ name: true }).extend({ file: z.file() });
    return {
      'application/json': { schema: inputSchema(newNoteSchema) },
      'multipart/form-data': { schema: inputSchema(upload) },
    };
  }
  if (schema && /:slug|:token/.test(route.url))
    return { 'application/json': { schema }, 'application/x-www-form-urlencoded': { schema } };
  return undefined;
}

function operationOf(route: RouteOptions): FastifySchema {
  const access = route.config?.access;
  return {
    ...route.schema,
    description: `Who may call it: ${whoMayCall(access, route.url)}.`,
    security: access === 'anyone' ? [] : [{ token: [] }],
    response: answersOf(route),
  };
}

/** The text of docs/openapi.json. */
export async function describeApi(): Promise<string> {
  // The running server has no use for swagger, so its routes are described on one that never runs.
  const app = Fastify({ exposeHeadRoutes: false });
  app.setValidatorCompiler(() => () => true).setSerializerCompiler(() => JSON.stringify);
  app.addSchema({ $id: 'Error', ...inputSchema(errorBodySchema) });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bunting', version: manifest.version, description: INTRODUCTION },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => $id as string },
    transform(operation) {
      const { url, schema } = jsonSchemaTransform(operation);
      const content = mixedBodyOf(operation.route, schema.body);
      const response = { ...(schema.response as object), default: ERROR };
      return { url, schema: { ...schema, response, ...(content && { body: { content } }) } };
    },
  });
  for (const route of await listRoutes()) {
    app.route({ method: route.method, url: route.url, handler: route.handler, schema: operationOf(route) });
  }
  await app.ready();
  return `${JSON.stringify(app.swagger(), null, 2)}\n`;
}
