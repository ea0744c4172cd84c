import { eventSchema, newEventSchema } from '@bunting/core';
import { createEvent } from '../../events/create-event';
import { eventParams, orgParams, type Routes } from '../../http/routes';
import { summarizeEvent, summarizeEvents } from './summarize';

export const eventRoutes: Routes = async (app) => {
  app.get(
    '/orgs/:orgId/events',
    {
      config: { access: 'viewPlans' },
      schema: { summary: 'List the events', params: orgParams, response: { 200: eventSchema.array() } },
    },
    ({ caller }) => summarizeEvents(app.parts, caller.org),
  );

  app.post(
    '/orgs/:orgId/events',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Create an event',
        params: orgParams,
        body: newEventSchema,
        response: { 201: eventSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const eventId = await app.transact((work) => createEvent(work, caller, body));
      return reply.status(201).send(await summarizeEvent(app.parts, caller.org, eventId));
    },
  );

  app.get(
    '/events/:eventId',
    {
      config: { access: 'viewPlans' },
      schema: { summary: 'Read an event', params: eventParams, response: { 200: eventSchema } },
    },
    ({ caller, params }) => summarizeEvent(app.parts, caller.org, params.eventId),
  );
};
