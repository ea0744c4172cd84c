import {
  chosenIdsSchema,
  jobChangeSchema,
  newSpotSchema,
  spotChangesSchema,
  spotGridSchema,
  spotSchema,
} from '@bunting/core';
import { found } from '../../http/refusal';
import { eventItemParams, eventParams, type Routes } from '../../http/routes';
import { readSpots } from './read-spots';
import { changeSpots, createSpots, deleteSpots } from './spots';

export const spotRoutes: Routes = async (app) => {
  app.get(
    '/events/:eventId/spots',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: 'List the volunteer spots',
        params: eventParams,
        response: { 200: spotSchema.array() },
      },
    },
    ({ caller, params }) => readSpots(app.parts.db, params.eventId, caller.org.timezone),
  );

  app.post(
    '/events/:eventId/spots',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Add a spot',
        params: eventParams,
        body: newSpotSchema,
        response: { 201: spotSchema },
      },
    },
    async ({ params, body: { title, ...spot } }, reply) =>
      reply
        .status(201)
        .send(await app.transact((work) => createSpots(work, params.eventId, { ...spot, jobs: [title] }))),
  );

  app.post(
    '/events/:eventId/spots/grid',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Add a spot for each job and shift, and list all spots',
        params: eventParams,
        body: spotGridSchema,
        response: { 201: spotSchema.array() },
      },
    },
    async ({ caller, params, body }, reply) => {
      await app.transact((work) => createSpots(work, params.eventId, body));
      return reply.status(201).send(await readSpots(app.parts.db, params.eventId, caller.org.timezone));
    },
  );

  app.patch(
    '/events/:eventId/spots/:itemId',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Change a spot. A new time is emailed to its volunteers.',
        params: eventItemParams,
        body: spotChangesSchema,
        response: { 200: spotSchema },
      },
    },
    async ({ params, body }) =>
      found(await app.transact((work) => changeSpots(work, params.eventId, [params.itemId], body)), 'spot'),
  );

  app.patch(
    '/events/:eventId/spots',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Make one change to several spots, other than their times',
        params: eventParams,
        body: jobChangeSchema,
        response: { 200: spotSchema.array() },
      },
    },
    ({ params, body }) => app.transact((work) => changeSpots(work, params.eventId, body.ids, body.changes)),
  );

  app.post(
    '/events/:eventId/spots/delete',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Delete several spots, and email their volunteers',
        params: eventParams,
        body: chosenIdsSchema,
      },
    },
    async ({ params, body }, reply) => {
      await app.transact((work) => deleteSpots(work, params.eventId, body.ids));
      return reply.status(204).send();
    },
  );

  app.delete(
    '/events/:eventId/spots/:itemId',
    {
      config: { access: 'editPlans' },
      schema: { summary: 'Delete a spot, and email its volunteers', params: eventItemParams },
    },
    async ({ params }, reply) => {
      await app.transact((work) => deleteSpots(work, params.eventId, [params.itemId]));
      return reply.status(204).send();
    },
  );
};
