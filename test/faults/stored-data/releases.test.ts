// What each release stored, this one must open. make-fixture.ts adds a release's folder.
import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { clientOf } from '../../support/client';
import { FAR_AHEAD, startProduction } from '../../support/production';
import { untilMailIsOut } from '../support/carnival';
import { runOn } from '../support/postgres-tools';

const RELEASES = join(import.meta.dirname, 'releases');

// However old the fixture is by now, its server was stopped only a moment ago.
const AS_IF_JUST_STOPPED = `
  update public.tokens set last_used_at = now();
  update public.outbox set expires_at = now() + interval '1 day' where status = 'waiting'`;

describe.each(await readdir(RELEASES))('the data of release %s', (release) => {
  const folder = join(RELEASES, release);
  let server, tokens, admin, group, event;
  const ofGroup = (list, member = admin) => member.get(`/orgs/${group.id}/${list}`);
  const ofEvent = (list) => admin.get(`/events/${event.id}/${list}`);
  const valuesOf = (records, field) => records.map((record) => record[field]).sort();

  beforeAll(async () => {
    server = await startProduction(async ({ DATABASE_URL, FILES_DIR }) => {
      const dump = `--file=${join(folder, 'database.sql')}`;
      await runOn(
        DATABASE_URL,
        'psql',
        '--no-psqlrc',
        '--set=ON_ERROR_STOP=1',
        dump,
        '-c',
        AS_IF_JUST_STOPPED,
      );
      await cp(join(folder, 'files'), FILES_DIR, { recursive: true });
    });
    tokens = JSON.parse(await readFile(join(folder, 'tokens.json'), 'utf8'));
    admin = clientOf(server.url, tokens.adminToken);
    [group] = await admin.get('/orgs');
    event = (await ofGroup('events')).find(({ title }) => title === 'Fall Carnival');
  });
  afterAll(() => server?.stop());

  test('has its group, board, calendar and directory', async () => {
    expect(group).toMatchObject({ name: 'Maple Grove PTO', timezone: 'America/New_York', role: 'admin' });
    const board = (await ofGroup('members')).map(({ name, role, status }) => `${name}, ${status} ${role}`);
    expect(board).toEqual(expect.arrayContaining(['Alex Rivera, active viewer', 'Dana Cho, invited editor']));
    expect((await server.visitor.send('POST', '/auth/code', { email: 'lee@example.org' })).status).toBe(404);
    expect(await ofGroup('calendar-items')).toMatchObject([
      { kind: 'board_meeting', date: '2024-10-08', time: '19:00' },
      { kind: 'school_date', title: 'Picture day' },
      { kind: 'deadline', title: 'Permit due' },
    ]);
    expect(await ofGroup('contacts')).toMatchObject([
      { kind: 'donor', name: "Maeve O'Brien", notes: 'Prizes 🎈\nAsk in May' },
      { kind: 'vendor', company: 'Bounce Co.' },
    ]);
  });

  test("has a member's notifications and settings", async () => {
    const viewer = clientOf(server.url, tokens.viewerToken);
    const types = valuesOf(await ofGroup('notifications', viewer), 'type');
    expect(new Set(types)).toEqual(new Set(['assigned', 'due', 'event_changed']));
    expect(await ofGroup('notification-settings', viewer)).toMatchObject({ email: false, due: true });
  });

  test('has its events, with plan, shopping and budget', async () => {
    expect(valuesOf(await ofGroup('events'), 'startsAt')).toEqual([
      '2024-10-26T18:00:00.000Z',
      '2024-12-07T19:00:00.000Z',
    ]);
    expect(event).toMatchObject({
      startsLocal: '2024-10-26T14:00',
      location: 'Gym',
      budget: { totalCents: 50_000, spentCents: 12_000, plannedCents: 8_000, leftCents: 30_000 },
    });
    const [food] = await ofEvent('areas');
    expect(await ofEvent('tasks')).toMatchObject([
      { title: 'Buy plates', areaId: food.id, dueDate: '2024-10-25', status: 'todo' },
      { title: 'Book the gym', notes: 'Ask the office', status: 'done' },
    ]);
    expect(await ofEvent('shopping-items')).toMatchObject([
      { name: 'Plates', store: 'Costco', bought: false },
      { name: 'Ice', bought: true, actualCostCents: 2_000 },
    ]);
    expect(await ofEvent('plan')).toContain('Buy plates');
  });

  test('has its volunteers, whose links still open', async () => {
    expect(await ofEvent('signups')).toContainEqual(
      expect.objectContaining({ name: 'José Núñez', phone: '555-0100', comment: 'With my son', places: 2 }),
    );
    expect(await ofEvent('announcements')).toMatchObject([{ subject: 'Rain plan', recipientCount: 2 }]);
    const page = await server.visitor.get(`/public/${event.signupSlug}`, undefined, {
      accept: 'application/json',
    });
    expect(page.spots).toMatchObject([{ title: 'Ring toss', needed: 5, remaining: 1 }]);
    expect(await server.visitor.get(`/signups/${tokens.volunteerToken}`)).toContain('Ring toss');
  });

  test('has its notes and files, and the receipt is with its expense', async () => {
    const files = await ofEvent('files');
    expect(valuesOf(files, 'kind')).toEqual(['contract', 'flyer', 'note', 'photo', 'receipt']);
    const served = await Promise.all(
      files.map(async ({ id }) => (await admin.send('GET', `/files/${id}`)).bytes),
    );
    const kept = await Promise.all(
      (await readdir(join(folder, 'files'))).map((key) => readFile(join(folder, 'files', key))),
    );
    expect(served.sort(Buffer.compare)).toEqual(
      [...kept, Buffer.from('More shade next year')].sort(Buffer.compare),
    );

    const receipt = files.find(({ kind }) => kind === 'receipt');
    expect(await ofEvent('expenses')).toContainEqual(
      expect.objectContaining({ description: 'Deposit', amountCents: 10_000, receiptFileId: receipt.id }),
    );
  });

  test('sends the mail that was waiting, but for what was withdrawn', async () => {
    await untilMailIsOut(server);
    const [confirmation, ...others] = server.inbox.to('pat@example.org');
    expect(confirmation.text).toContain('Ring toss');
    expect(confirmation.attachments[0].content.toString()).toContain('DTSTART:20241026T180000Z');
    expect(others).toEqual([]);
    expect(server.inbox.to('dana@example.org')).toHaveLength(1);
  });

  test('can be repeated and signed up for', async () => {
    const next = await admin.post(`/events/${event.id}/repeat`, { date: FAR_AHEAD.startsLocal.slice(0, 10) });
    const [spot] = await admin.get(`/events/${next.id}/spots`);
    const signup = { name: 'Sasha Bell', email: 'sasha@example.org', spotIds: [spot.id] };
    expect((await server.visitor.send('POST', `/public/${next.signupSlug}/signups`, signup)).status).toBe(
      201,
    );
  });
});
