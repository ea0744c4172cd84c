import { afterAll, expect, test } from 'vitest';
import { systemClock } from '../../server/src/time/clock';
import { makeOrganization, scaled, USUAL } from '../bench/data/organization';
import { storeOrganizations } from '../bench/data/store';
import { measureRoute, READS_THEN_WRITES } from '../bench/tools/route-calls';
import { startStatementCounter } from '../bench/tools/statement-counter';
import { startBunting } from '../support/bunting';

const server = await startBunting({ clock: systemClock });
const counter = await startStatementCounter(server);
afterAll(() => counter.stop().then(server.stop));

const usual = makeOrganization('Maple Grove PTO', USUAL);
const larger = makeOrganization('Oak Hill Boosters', scaled(USUAL, 3));
await storeOrganizations(server, [usual, larger]);

const statementsOf = (route, organization) => measureRoute({ ...organization, server }, route, counter);

test('the public page takes one statement', async () => {
  expect(await statementsOf('GET /public/:slug', larger)).toBe(1);
});

test.each(READS_THEN_WRITES)('%s takes no more statements with three times the data', async (route) => {
  expect(await statementsOf(route, larger)).toBe(await statementsOf(route, usual));
});
