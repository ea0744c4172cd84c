import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createBoard } from '../../support/board';
import { clientOf } from '../../support/client';
import { startProduction } from '../../support/production';
import { untilMailIsOut } from '../support/carnival';
import { runOn } from '../support/postgres-tools';
import { READING_ROUTES } from '../support/route-rules';
import { createStage } from '../support/stage';
import { fingerprintOf } from '../support/tables';
import { zoneAtNoon } from '../support/zone-at-noon';

async function readAll(calls, client) {
  const answers = {};
  for (const call of calls) {
    const { status, bytes } = await call.sendAs(client);
    // A calendar file says when it was written.
    answers[call.route] = {
      status,
      content: bytes.toString('latin1').replace(/^(DTSTAMP|SEQUENCE).*/gm, ''),
    };
  }
  return answers;
}

test('a dump and a copy of the files folder, taken while running, restore into the same server', async () => {
  const backup = await mkdtemp(join(tmpdir(), 'bunting-backup-'));
  onTestFinished(() => rm(backup, { recursive: true }));
  const [dump, files] = [join(backup, 'bunting.dump'), join(backup, 'files')];

  const original = await startProduction();
  onTestFinished(original.stop);
  const board = await createBoard(original, { timezone: zoneAtNoon() });
  const stage = await createStage(original, board).fill();
  const calls = await stage.prepareAll(READING_ROUTES);
  await untilMailIsOut(original);
  original.inbox.goDown();
  await board.admin.post(`${board.path}/members`, { email: 'noor@example.org', role: 'viewer' });
  const [answers, rows] = [await readAll(calls, board.admin), await fingerprintOf(original)];

  // The database comes first: a file is stored before its record, so each record in the dump finds its file.
  await runOn(original.databaseUrl, 'pg_dump', '--format=custom', `--file=${dump}`);
  await cp(original.filesDir, files, { recursive: true });
  await original.kill();

  const restored = await startProduction(async ({ DATABASE_URL, FILES_DIR }) => {
    await runOn(DATABASE_URL, 'pg_restore', '--no-owner', '--single-transaction', dump);
    await cp(files, FILES_DIR, { recursive: true });
    return { PUBLIC_URL: original.url };
  });
  onTestFinished(restored.stop);

  const admin = clientOf(restored.url, board.admin.token);
  expect(await fingerprintOf(restored)).toEqual(rows);
  expect(await readAll(calls, admin)).toEqual(answers);

  const nextEvent = await createStage(restored, { ...board, admin }).fill();
  await untilMailIsOut(restored);
  expect(restored.inbox.to('noor@example.org'), 'the invitation that was waiting').toHaveLength(1);
  expect(restored.inbox.to((await stage.record('signups')).email), 'what was sent before').toEqual([]);
  expect(restored.inbox.to((await nextEvent.record('signups')).email)).not.toEqual([]);
});
