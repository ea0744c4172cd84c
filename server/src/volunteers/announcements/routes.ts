import { announcementSchema, newAnnouncementSchema } from '@bunting/core';
import { eq } from 'drizzle-orm';
import { announcements } from '../../db/schema';
import { eventParams, type Routes } from '../../http/routes';
import { readAnnouncements, sendAnnouncement } from './announcements';

export const announcementRoutes: Routes = async (app) => {
  app.get(
    '/events/:eventId/announcements',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: 'List the announcements that were sent',
        params: eventParams,
        response: { 200: announcementSchema.array() },
      },
    },
    ({ caller, params }) =>
      readAnnouncements(app.parts.db, caller.org.timezone, eq(announcements.eventId, params.eventId)),
  );

  app.post(
    '/events/:eventId/announcements',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Email everyone who signed up',
        params: eventParams,
        body: newAnnouncementSchema,
        response: { 201: announcementSchema },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply
        .status(201)
        .send(await app.transact((work) => sendAnnouncement(work, caller, params.eventId, body))),
  );
};
