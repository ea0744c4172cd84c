import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { describeApi } from '../../server/openapi/describe-api';
import { shareProduction } from './support/shared-production';
import { createStage, newSession } from './support/stage';

const { server, board } = await shareProduction();
const described = JSON.parse(await describeApi());
const operations = Object.entries(described.paths).flatMap(([path, byMethod]) =>
  Object.entries(byMethod).map(([method, operation]) => [
    `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
    operation,
  ]),
);

test('docs/openapi.json is up to date', async () => {
  const written = JSON.parse(await readFile('docs/openapi.json', 'utf8'));
  expect(written, 'Run `npm run openapi -w server`').toEqual(described);
});

const readOnlyStage = createStage(server, board);

test.each(operations)('%s answers as it is described', async (route, { summary, description, responses }) => {
  expect(summary).toBeTruthy();
  expect(description).toMatch(/^Who may call it: /);
  expect(responses.default.content['application/json'].schema).toEqual({
    $ref: '#/components/schemas/Error',
  });

  const stage = route.startsWith('GET ') ? readOnlyStage : createStage(server, board);
  const { status, headers, text } = await stage.call(await newSession(server, board.admin), route);
  expect(Object.keys(responses)).toContain(String(status));
  if (text) expect(responses[status].content).toHaveProperty([headers.get('content-type').split(';')[0]]);
  else expect(responses[status].content).toBeUndefined();
});
