// The one check of who is calling and what they may do. It runs before a request's body is read.
import { can, idField } from '@bunting/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Queries } from '../db/database';
import { events, files, members, organizations, type MemberRow, type OrganizationRow } from '../db/schema';
import type { RequestWork } from '../http/closing';
import { forbidden, notFound, Refusal } from '../http/refusal';
import { holderOfToken } from './tokens';

export interface Caller {
  member: MemberRow;
  org: OrganizationRow;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** On every route that needs a token. */
    person: { email: string; token: string; memberships: Caller[] };
    /** On routes that need a permission: the membership in the organization that the route is about. */
    caller: Caller;
  }
}

/** The route parameters that say which organization a request is about. */
const SCOPES = [
  { param: 'orgId', thing: 'group', owner: (id: string) => sql`${id}` },
  {
    param: 'eventId',
    thing: 'event',
    owner: (id: string) => sql`(select org_id from ${events} where id = ${id})`,
  },
  {
    param: 'fileId',
    thing: 'file',
    owner: (id: string) =>
      sql`(select org_id from ${events} where id = (select event_id from ${files} where id = ${id}))`,
  },
];

function scopeOf(request: FastifyRequest): { thing: string; ownerId: SQL } {
  const params = request.params as Record<string, string>;
  const scope = SCOPES.find(({ param }) => param in params);
  const id = scope && idField.safeParse(params[scope.param]).data;
  return { thing: scope?.thing ?? 'record', ownerId: scope && id ? scope.owner(id) : sql`null` };
}

function signedOut(): Refusal {
  return new Refusal(401, 'signed_out', 'Please sign in again.');
}

/** Invitations are taken up at first use: a sign-in, or a call from someone who is signed in already. */
export async function activateMemberships(db: Queries, email: string, which?: SQL): Promise<void> {
  await db
    .update(members)
    .set({ status: 'active', userId: email })
    .where(and(eq(members.email, email), eq(members.status, 'invited'), which));
}

async function guard(request: FastifyRequest): Promise<void> {
  const { access } = request.routeOptions.config;
  if (access === undefined || access === 'anyone') return;
  const { db, clock } = request.server.parts;

  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const email = token && (await holderOfToken(db, token, clock.now()));
  if (!token || !email) throw signedOut();

  const { thing, ownerId } = scopeOf(request);
  const seats = await db
    .select({ member: members, org: organizations, isOwner: sql<boolean>`${members.orgId} = ${ownerId}` })
    .from(members)
    .innerJoin(organizations, eq(organizations.id, members.orgId))
    .where(eq(members.email, email));
  const memberships = seats.filter(({ member }) => member.status !== 'removed');
  if (memberships.length === 0) throw signedOut();
  request.person = { email, token, memberships };
  if (access === 'signedIn') return;

  const seat = seats.find(({ isOwner }) => isOwner);
  if (!seat) throw notFound(thing);
  const { member, org } = seat;
  if (member.status === 'removed') {
    throw new Refusal(403, 'membership_removed', 'You are no longer a member of this group.');
  }
  if (member.status === 'invited') await activateMemberships(db, email, eq(members.id, member.id));
  if (!can(member, access)) throw forbidden();
  request.caller = { member: { ...member, status: 'active' }, org };
}

export function guardEveryRoute(app: FastifyInstance, requestWork: RequestWork): void {
  app.decorateRequest('person');
  app.decorateRequest('caller');
  app.addHook('onRoute', ({ config, method, url }) => {
    if (!config?.access)
      throw new Error(`${String(method)} ${url} must say who may call it, in config.access`);
  });
  app.addHook('onRequest', (request) => requestWork.count(guard(request)));
}
