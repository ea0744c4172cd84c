import {
  deletionPreviewSchema,
  editPreviewSchema,
  eventChangesSchema,
  eventSchema,
  repeatSchema,
} from '@bunting/core';
import { replaceSignupLink } from '../../events/replace-link';
import { eventParams, type Routes } from '../../http/routes';
import { deleteEvent, previewDeletion } from './delete-event';
import { editEvent, previewEdit } from './edit-event';
import { repeatEvent } from './repeat-event';
import { summarizeEvent } from './summarize';

export const eventLifecycleRoutes: Routes = async (app) => {
  app.patch(
    '/events/:eventId',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Change an event. A new date, time or place is told to members and volunteers.',
        params: eventParams,
        body: eventChangesSchema,
        response: { 200: eventSchema },
      },
    },
    async ({ caller, params, body }) => {
      await app.transact((work) => editEvent(work, caller, params.eventId, body));
      return summarizeEvent(app.parts, caller.org, params.eventId);
    },
  );

  app.post(
    '/events/:eventId/edit-preview',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Count what a change would move and whom it would tell',
        params: eventParams,
        body: eventChangesSchema,
        response: { 200: editPreviewSchema },
      },
    },
    ({ caller, params, body }) => app.transact((work) => previewEdit(work, caller, params.eventId, body)),
  );

  app.post(
    '/events/:eventId/replace-link',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Give the event a new signup link',
        params: eventParams,
        response: { 200: eventSchema },
      },
    },
    async ({ caller, params }) => {
      await app.transact((work) => replaceSignupLink(work, params.eventId));
      return summarizeEvent(app.parts, caller.org, params.eventId);
    },
  );

  app.post(
    '/events/:eventId/repeat',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Copy an event to a new date',
        params: eventParams,
        body: repeatSchema,
        response: { 201: eventSchema },
      },
    },
    async ({ caller, params, body }, reply) => {
      const copyId = await app.transact((work) => repeatEvent(work, caller, params.eventId, body));
      return reply.status(201).send(await summarizeEvent(app.parts, caller.org, copyId));
    },
  );

  app.get(
    '/events/:eventId/deletion-preview',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Count what deleting would remove and whom it would tell',
        params: eventParams,
        response: { 200: deletionPreviewSchema },
      },
    },
    ({ params }) => app.transact((work) => previewDeletion(work, params.eventId)),
  );

  app.delete(
    '/events/:eventId',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: 'Delete an event with all that it holds, and email its volunteers',
        params: eventParams,
      },
    },
    async ({ params }, reply) => {
      await app.transact((work) => deleteEvent(work, params.eventId));
      return reply.status(204).send();
    },
  );
};
