import { errorBodySchema } from '@bunting/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { listRoutes, nameOf } from '../../server/openapi/route-list';
import { junkFields, junkHeaders, junkParam, junkPayload, junkQuery } from './support/junk';
import { shareProduction } from './support/shared-production';
import { createStage, newSession } from './support/stage';

/** For a longer search: `SEED=7 TRIES=100 npx vitest run test/faults/bad-input`. */
const TRIES = Number(process.env.TRIES ?? 6);

const { server, board } = await shareProduction();
const routes = (await listRoutes()).map((route) => [nameOf(route), route.schema?.body]);

function survives(junk, send, numRuns = TRIES) {
  const property = fc.asyncProperty(junk, async (value) => {
    const { status, headers, body, text } = await send(value);
    expect(status, `${text.slice(0, 200)}\n${server.log().slice(-1000)}`).toBeLessThan(500);
    expect(headers.get('content-security-policy')).toContain("default-src 'none'");
    if (status >= 400 && !headers.get('content-type').includes('html')) errorBodySchema.strict().parse(body);
  });
  // Each test gets values of its own. Calls change the records, so a failure can't be replayed to shrink it.
  const seed = fc.readConfigureGlobal().seed + fc.hash(expect.getState().currentTestName);
  return fc.assert(property, { seed, numRuns, endOnFailure: true });
}

/** Adds fields as a browser would send them: all as text, and a list as repeats. */
function withFields(form, fields) {
  for (const [name, value] of Object.entries(fields)) {
    form.delete(name);
    for (const one of [value].flat()) form.append(name, typeof one === 'string' ? one : JSON.stringify(one));
  }
  return form;
}

const readOnlyStage = await createStage(server, board).fill();

describe.each(routes)('%s', (route, bodySchema) => {
  const isRead = route.startsWith('GET ');
  const stage = isRead ? readOnlyStage : createStage(server, board);
  const paramPlaces = route.split('/').flatMap((segment, at) => (/^[:*]/.test(segment) ? at : []));

  async function sendWith(spoil) {
    const valid = await stage.prepare(route);
    const { method, path, body, headers } = { ...valid, ...spoil(valid) };
    const admin = route === 'POST /auth/sign-out' ? await newSession(server, board.admin) : board.admin;
    return admin.send(method, path, body, headers);
  }

  if (bodySchema) {
    test('survives bad fields', async () => {
      const lists = ['events', 'members', 'areas', 'tasks', 'spots', 'signups'];
      const ids = await Promise.all(lists.map(async (list) => (await stage.record(list)).id));
      const junk = fc.record({
        fields: junkFields(z.toJSONSchema(bodySchema, { io: 'input' }), ids),
        asForm: /:slug|:token/.test(route) ? fc.boolean() : fc.constant(false),
      });
      const send = ({ fields, asForm }) =>
        sendWith(({ body }) => {
          if (body instanceof FormData) return { body: withFields(body, fields) };
          const spoiled = { ...body, ...fields };
          return { body: asForm ? withFields(new URLSearchParams(), spoiled) : spoiled };
        });
      await survives(junk, send, TRIES * 5);
    });
  }

  if (paramPlaces.length > 0) {
    test('survives bad ids', () =>
      survives(fc.tuple(fc.constantFrom(...paramPlaces), junkParam), ([at, param]) =>
        sendWith(({ segments }) => ({ path: segments.with(at, param).join('/') })),
      ));
  }

  if (!isRead) {
    test('survives unreadable bodies', () =>
      survives(junkPayload, ({ type, content }) =>
        sendWith(({ headers }) => ({
          body: new Blob([content]),
          headers: { ...headers, 'content-type': type },
        })),
      ));
  }

  test('survives bad query strings and headers', () =>
    survives(fc.tuple(junkQuery, junkHeaders), ([query, headers]) =>
      sendWith((valid) => ({ path: `${valid.path}?${query}`, headers: { ...valid.headers, ...headers } })),
    ));
});
