import { myStuffSchema } from '@bunting/core';
import { orgParams, type Routes } from '../http/routes';
import { readMyStuff } from './read-my-stuff';

export const myStuffRoutes: Routes = async (app) => {
  app.get(
    '/orgs/:orgId/my-stuff',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: "List the caller's open tasks, items to buy and coming shifts",
        params: orgParams,
        response: { 200: myStuffSchema },
      },
    },
    ({ caller }) => readMyStuff(app.parts.db, caller, app.parts.clock.now()),
  );
};
