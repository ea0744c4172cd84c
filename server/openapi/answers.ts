// What a route answers when it succeeds. Its schema states only JSON, so the other kinds are stated here.
import { STATUS_CODES } from 'node:http';
import type { RouteOptions } from 'fastify';
import { z } from 'zod';
import { addressSchema, swapSchema } from '../src/public/schemas';
import { nameOf } from './route-list';

/** A schema for each media type. */
type Content = Record<string, { schema: z.ZodType }>;
type ContentByStatus = Record<string, Content | undefined>;

function json(schema: z.ZodType): Content {
  return { 'application/json': { schema } };
}

function file(...mediaTypes: string[]): Content {
  return Object.fromEntries(mediaTypes.map((mediaType) => [mediaType, { schema: z.string() }]));
}

const PAGE = { 200: file('text/html') };
const CALENDAR = { 200: file('text/calendar') };
const REDIRECT = { 303: undefined };
const NO_CONTENT = { 204: undefined };

/** A route with no schema and no line here answers a GET with a page, and anything else with no content. */
const BEYOND_THE_SCHEMA: Record<string, ContentByStatus> = {
  'GET /events/:eventId/event.ics': CALENDAR,
  'GET /events/:eventId/roster.csv': { 200: file('text/csv') },
  'GET /files/:fileId': { 200: file('image/jpeg', 'image/png', 'application/pdf', 'text/plain') },
  'GET /files/:fileId/thumbnail': { 200: file('image/jpeg') },
  'GET /public/:slug': PAGE,
  'POST /public/:slug/signups': REDIRECT,
  'POST /public/:slug/my-signups': { ...PAGE, 202: json(addressSchema) },
  'GET /signups/:token/calendar.ics': CALENDAR,
  'POST /signups/:token/address': REDIRECT,
  'POST /signups/:token/language': REDIRECT,
  'POST /change/:token': { ...REDIRECT, 200: json(swapSchema) },
  'POST /cancel/:token': { 200: { ...PAGE[200], ...json(z.object({ status: z.literal('cancelled') })) } },
};

export function answersOf(route: RouteOptions): Record<string, unknown> {
  const schemas = route.schema?.response as Record<string, z.ZodType> | undefined;
  const usual = route.method === 'GET' ? PAGE : NO_CONTENT;
  const answers: ContentByStatus = { ...(BEYOND_THE_SCHEMA[nameOf(route)] ?? (schemas ? {} : usual)) };
  for (const [status, schema] of Object.entries(schemas ?? {})) {
    answers[status] = { ...json(schema), ...answers[status] };
  }
  return Object.fromEntries(
    Object.entries(answers).map(([status, content]) => {
      const description = STATUS_CODES[status] ?? status;
      return [status, content ? { description, content } : z.undefined().describe(description)];
    }),
  );
}
