// Turns a route's rule into a real call, and makes the records that it needs through the API.
import { issueToken } from '../../../server/src/auth/tokens';
import { clientOf } from '../../support/client';
import { codeIn } from '../../support/inbox';
import { idOf } from './placeholders';
import { ROUTE_RULES, ROUTES } from './route-rules';
import { until } from './until';

const PARAMS = {
  ':orgId': (stage) => stage.board.org.id,
  ':eventId': async (stage) => (await stage.record('events')).id,
  ':fileId': async (stage) => (await stage.record('files')).id,
  ':slug': async (stage) => (await stage.record('events')).signupSlug,
  ':token': async (stage) => (await stage.record('bookings')).token,
  ':month': async (stage) => (await stage.record('events')).startsLocal.slice(0, 7),
  '*': 'events',
};

function callOf(route) {
  const [method, pattern] = route.split(' ');
  const segments = pattern
    .split('/')
    .map((segment, at, all) => (segment === ':itemId' ? idOf(all[at - 1]) : (PARAMS[segment] ?? segment)));
  const cookie = async (stage) => (await stage.record('bookings')).cookie;
  return {
    method,
    segments,
    body: ROUTE_RULES[route][1],
    headers: pattern.includes(':token') ? { cookie } : {},
  };
}

function placeholdersIn(value) {
  if (typeof value === 'function') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(placeholdersIn) : [];
}

async function filledIn(value, fill) {
  if (typeof value === 'function') return fill(value);
  if (!value || typeof value !== 'object') return value;
  const filled = Array.isArray(value) ? [] : {};
  for (const [key, inner] of Object.entries(value)) filled[key] = await filledIn(inner, fill);
  return filled;
}

/** The lists whose records a route's call names, in its :itemId or its body. */
export function listsNamedBy(route) {
  return [...new Set(placeholdersIn(callOf(route)).flatMap(({ list }) => list ?? []))];
}

function routeThatAddsTo(list) {
  return [`POST /orgs/:orgId/${list}`, `POST /events/:eventId/${list}`].find((route) => route in ROUTE_RULES);
}

/** One event of a board, with at most one record in each list. Unless given, each is made when first asked for. */
export function createStage(server, board, given = {}) {
  const records = new Map(Object.entries(given));
  const add = async (list) => {
    const { path, body } = await stage.prepare(routeThatAddsTo(list));
    return board.admin.post(path, body);
  };

  const makers = {
    'other-spots': () => add('spots'),
    async bookings() {
      const { body, headers } = await stage.call(server.visitor, 'POST /public/:slug/signups');
      return { token: body.manageUrl.split('/').pop(), cookie: headers.get('set-cookie').split(';')[0] };
    },
    async codes() {
      const { email } = await stage.record('members');
      await server.visitor.post('/auth/code', { email });
      const codeEmail = () => server.inbox.to(email).find(({ subject }) => subject.includes('code'));
      return { email, code: codeIn(await until(codeEmail)) };
    },
  };

  const stage = {
    board,
    record(list) {
      if (!records.has(list)) records.set(list, makers[list]?.() ?? add(list));
      return records.get(list);
    },
    /** Puts a record in every list that can be read and added to. */
    async fill() {
      for (const route of ROUTES) {
        const list = route.split('/').pop();
        if (route.startsWith('GET ') && routeThatAddsTo(list)) await stage.record(list);
      }
      await stage.record('bookings');
      return stage;
    },
    /** `borrowed` takes some lists' ids from other stages: `{ areas: theirStage }`. */
    async prepare(route, borrowed = {}) {
      const call = await filledIn(callOf(route), (placeholder) =>
        placeholder(borrowed[placeholder.list] ?? stage),
      );
      const path = call.segments.join('/');
      return {
        ...call,
        route,
        path,
        sendAs: (client) => client.send(call.method, path, call.body, call.headers),
      };
    },
    async prepareAll(routes) {
      const calls = [];
      for (const route of routes) calls.push(await stage.prepare(route));
      return calls;
    },
    call: async (client, route) => (await stage.prepare(route)).sendAs(client),
  };
  return stage;
}

/** A client with a token of its own, which it can sign out without harm to the others. */
export async function newSession(server, { email }) {
  return clientOf(server.url, await server.app.transact((work) => issueToken(work, email)));
}
