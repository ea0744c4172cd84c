import {
  groupNameSchema,
  invitationSchema,
  memberChangesSchema,
  memberSchema,
  organizationSchema,
  type Organization,
} from '@bunting/core';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/guard';
import { organizations } from '../db/schema';
import { orgItemParams, orgParams, type Routes } from '../http/routes';
import { dayIn } from '../time/zones';
import { changeMember } from './change-member';
import { inviteMember, resendInvitation } from './invitations';
import { listMembers } from './members';

export const orgRoutes: Routes = async (app) => {
  const present = ({ org, member }: Caller): Organization => ({
    ...org,
    today: dayIn(app.parts.clock.now(), org.timezone),
    memberId: member.id,
    role: member.role,
  });

  app.get(
    '/orgs',
    {
      config: { access: 'signedIn' },
      schema: { summary: "List the caller's groups", response: { 200: organizationSchema.array() } },
    },
    async ({ person }) => person.memberships.map(present).sort((a, b) => a.name.localeCompare(b.name)),
  );

  app.patch(
    '/orgs/:orgId',
    {
      config: { access: 'manageGroup' },
      schema: {
        summary: 'Rename the group',
        params: orgParams,
        body: groupNameSchema,
        response: { 200: organizationSchema },
      },
    },
    async ({ caller: { org, member }, body }) => {
      await app.parts.db.update(organizations).set(body).where(eq(organizations.id, org.id));
      return present({ org: { ...org, ...body }, member });
    },
  );

  app.get(
    '/orgs/:orgId/members',
    {
      config: { access: 'viewPlans' },
      schema: { summary: 'List the members', params: orgParams, response: { 200: memberSchema.array() } },
    },
    ({ params }) => listMembers(app.parts.db, params.orgId),
  );

  app.post(
    '/orgs/:orgId/members',
    {
      config: { access: 'manageGroup' },
      schema: {
        summary: 'Invite a member',
        params: orgParams,
        body: invitationSchema,
        response: { 201: memberSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.status(201).send(await app.transact((work) => inviteMember(work, caller, body))),
  );

  app.post(
    '/orgs/:orgId/members/:itemId/resend',
    {
      config: { access: 'manageGroup' },
      schema: { summary: 'Send an invitation again', params: orgItemParams },
    },
    async ({ caller, params }, reply) => {
      await app.transact((work) => resendInvitation(work, caller, params.itemId));
      return reply.status(204).send();
    },
  );

  app.patch(
    '/orgs/:orgId/members/:itemId',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary:
          "Change a member's name or role. Without being an admin, one can change only one's own name.",
        params: orgItemParams,
        body: memberChangesSchema,
        response: { 200: memberSchema },
      },
    },
    ({ caller, params, body }) => app.transact((work) => changeMember(work, caller, params.itemId, body)),
  );
};
