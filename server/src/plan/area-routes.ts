import { areaChangesSchema, areaSchema, chosenIdsSchema, newAreaSchema } from '@bunting/core';
import { eventItemParams, eventParams, type Routes } from '../http/routes';
import { changeArea, createArea, deleteArea, listAreas, reorderAreas } from './areas';

export const areaRoutes: Routes = async (app) => {
  app.get(
    '/events/:eventId/areas',
    {
      config: { access: 'viewPlans' },
      schema: { summary: 'List the areas', params: eventParams, response: { 200: areaSchema.array() } },
    },
    ({ params }) => listAreas(app.parts.db, params.eventId),
  );

  app.post(
    '/events/:eventId/areas',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Add an area',
        params: eventParams,
        body: newAreaSchema,
        response: { 201: areaSchema },
      },
    },
    async ({ params, body }, reply) =>
      reply.status(201).send(await app.transact((work) => createArea(work, params.eventId, body))),
  );

  app.post(
    '/events/:eventId/areas/reorder',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Put the areas in this order',
        params: eventParams,
        body: chosenIdsSchema,
        response: { 200: areaSchema.array() },
      },
    },
    ({ params, body }) => app.transact((work) => reorderAreas(work, params.eventId, body.ids)),
  );

  app.patch(
    '/events/:eventId/areas/:itemId',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Change an area',
        params: eventItemParams,
        body: areaChangesSchema,
        response: { 200: areaSchema },
      },
    },
    ({ params, body }) => app.transact((work) => changeArea(work, params.eventId, params.itemId, body)),
  );

  app.delete(
    '/events/:eventId/areas/:itemId',
    {
      config: { access: 'editPlans' },
      schema: { summary: 'Delete an area, and keep its tasks and spots', params: eventItemParams },
    },
    async ({ params }, reply) => {
      await app.transact((work) => deleteArea(work, params.eventId, params.itemId));
      return reply.status(204).send();
    },
  );
};
