import { contactChangesSchema, contactSchema, newContactSchema } from '@bunting/core';
import { orgItemParams, orgParams, type Routes } from '../http/routes';
import { changeContact, createContact, deleteContact, listContacts } from './contacts';

export const directoryRoutes: Routes = async (app) => {
  app.get(
    '/orgs/:orgId/contacts',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: 'List the vendors and donors',
        params: orgParams,
        response: { 200: contactSchema.array() },
      },
    },
    ({ params }) => listContacts(app.parts.db, params.orgId),
  );

  app.post(
    '/orgs/:orgId/contacts',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Add a vendor or a donor',
        params: orgParams,
        body: newContactSchema,
        response: { 201: contactSchema },
      },
    },
    async ({ params, body }, reply) =>
      reply.status(201).send(await app.transact((work) => createContact(work, params.orgId, body))),
  );

  app.patch(
    '/orgs/:orgId/contacts/:itemId',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Change a contact',
        params: orgItemParams,
        body: contactChangesSchema,
        response: { 200: contactSchema },
      },
    },
    ({ params, body }) => app.transact((work) => changeContact(work, params.orgId, params.itemId, body)),
  );

  app.delete(
    '/orgs/:orgId/contacts/:itemId',
    { config: { access: 'editPlans' }, schema: { summary: 'Delete a contact', params: orgItemParams } },
    async ({ params }, reply) => {
      await app.transact((work) => deleteContact(work, params.orgId, params.itemId));
      return reply.status(204).send();
    },
  );
};
