import { orgItemParams, type Routes } from '../../http/routes';
import { removeMember } from './remove-member';

export const membershipRoutes: Routes = async (app) => {
  app.delete(
    '/orgs/:orgId/members/:itemId',
    {
      config: { access: 'manageGroup' },
      schema: { summary: 'Remove a member, and leave their open work unassigned', params: orgItemParams },
    },
    async ({ caller, params }, reply) => {
      await app.transact((work) => removeMember(work, caller, params.itemId));
      return reply.status(204).send();
    },
  );
};
