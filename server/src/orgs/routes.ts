import { invitationSchema, memberSchema, organizationSchema } from '@bunting/core';
import { orgParams, type Routes } from '../http/routes';
import { dayIn } from '../time/zones';
import { inviteMember } from './invitations';
import { listMembers } from './members';

export const orgRoutes: Routes = async (app) => {
  app.get(
    '/orgs',
    {
      config: { access: 'signedIn' },
      schema: { summary: "List the caller's groups", response: { 200: organizationSchema.array() } },
    },
    async ({ person }) =>
      person.memberships
        .map(({ org, member }) => ({
          ...org,
          today: dayIn(app.parts.clock.now(), org.timezone),
          memberId: member.id,
          role: member.role,
        }))
        .sort((a, b) => a.name.localeCompare(b.name)),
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
};
