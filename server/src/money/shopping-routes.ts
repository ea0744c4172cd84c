import { newShoppingItemSchema, shoppingItemChangesSchema, shoppingItemSchema } from '@bunting/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { shoppingItems } from '../db/schema';
import { eventItemParams, eventParams, orgParams, type Routes } from '../http/routes';
import { readKnownStores } from './known-stores';
import { changeShoppingItem, createShoppingItem, deleteShoppingItem, readShoppingItems } from './shopping';

export const shoppingRoutes: Routes = async (app) => {
  app.get(
    '/events/:eventId/shopping-items',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: 'List the shopping items',
        params: eventParams,
        response: { 200: shoppingItemSchema.array() },
      },
    },
    ({ params }) => readShoppingItems(app.parts.db, eq(shoppingItems.eventId, params.eventId)),
  );

  app.post(
    '/events/:eventId/shopping-items',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Add a shopping item',
        params: eventParams,
        body: newShoppingItemSchema,
        response: { 201: shoppingItemSchema },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply
        .status(201)
        .send(await app.transact((work) => createShoppingItem(work, caller, params.eventId, body))),
  );

  app.patch(
    '/events/:eventId/shopping-items/:itemId',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary:
          'Change a shopping item, and its expense with it. A viewer may only mark their own as bought.',
        params: eventItemParams,
        body: shoppingItemChangesSchema,
        response: { 200: shoppingItemSchema },
      },
    },
    ({ caller, params, body }) =>
      app.transact((work) => changeShoppingItem(work, caller, params.eventId, params.itemId, body)),
  );

  app.delete(
    '/events/:eventId/shopping-items/:itemId',
    {
      config: { access: 'editPlans' },
      schema: { summary: 'Delete a shopping item. Its expense stays.', params: eventItemParams },
    },
    async ({ params }, reply) => {
      await app.transact((work) => deleteShoppingItem(work, params.eventId, params.itemId));
      return reply.status(204).send();
    },
  );

  app.get(
    '/orgs/:orgId/stores',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: "List the stores on the group's shopping lists, the most used first",
        params: orgParams,
        response: { 200: z.string().array() },
      },
    },
    ({ params }) => readKnownStores(app.parts.db, params.orgId),
  );
};
