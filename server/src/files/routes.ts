import { eventFileSchema, fileChangesSchema, newFileSchema } from '@bunting/core';
import multipart from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import { files } from '../db/schema';
import { eventItemParams, eventParams, type Routes } from '../http/routes';
import { contentRoutes } from './content-routes';
import { changeFile, deleteFile, readFiles, recordFile, requireRightToAdd } from './files';
import { MULTIPART_OPTIONS, readMultipart, receiveUpload } from './receive-upload';

export const fileRoutes: Routes = async (app) => {
  await app.register(multipart, MULTIPART_OPTIONS);
  await app.register(contentRoutes);

  app.get(
    '/events/:eventId/files',
    {
      config: { access: 'viewPlans' },
      schema: {
        summary: 'List the notes and uploads',
        params: eventParams,
        response: { 200: eventFileSchema.array() },
      },
    },
    ({ params }) => readFiles(app.parts.db, eq(files.eventId, params.eventId)),
  );

  app.post(
    '/events/:eventId/files',
    {
      config: { access: 'viewPlans' },
      preValidation: readMultipart,
      schema: {
        summary:
          'Add a note as JSON, or an upload as multipart with the parts kind and file. A viewer may add only receipts.',
        params: eventParams,
        body: newFileSchema,
        response: { 201: eventFileSchema },
      },
    },
    async (request, reply) => {
      const { caller, params, body } = request;
      await requireRightToAdd(app.parts.db, caller, params.eventId, body.kind);
      const file =
        body.kind === 'note'
          ? await app.transact((work) => recordFile(work, caller, params.eventId, body))
          : await receiveUpload(request, params.eventId, body);
      return reply.status(201).send(file);
    },
  );

  app.patch(
    '/events/:eventId/files/:itemId',
    {
      config: { access: 'editPlans' },
      schema: {
        summary: "Rename a file, tag an upload anew, or change a note's text",
        params: eventItemParams,
        body: fileChangesSchema,
        response: { 200: eventFileSchema },
      },
    },
    ({ params, body }) => app.transact((work) => changeFile(work, params.eventId, params.itemId, body)),
  );

  app.delete(
    '/events/:eventId/files/:itemId',
    {
      config: { access: 'editPlans' },
      schema: { summary: 'Delete a note or an upload', params: eventItemParams },
    },
    async ({ params }, reply) => {
      await app.transact((work) => deleteFile(work, params.eventId, params.itemId));
      return reply.status(204).send();
    },
  );
};
