import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { downloadName, idField, isImage } from '@bunting/core';
import { create as attachmentNamed } from 'content-disposition';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { files, type FileRow } from '../db/schema';
import { found, notFound } from '../http/refusal';
import type { Routes } from '../http/routes';
import { readFiles } from './files';
import { drawThumbnail } from './images';
import { storageFailure } from './storage-failure';

const fileParams = z.object({ fileId: idField });

export const contentRoutes: Routes = async (app) => {
  const { db, fileStore } = app.parts;

  async function readRecord(fileId: string): Promise<FileRow> {
    return found(await readFiles(db, eq(files.id, fileId)), 'file');
  }

  async function openContent(request: FastifyRequest, { storageKey, noteText }: FileRow): Promise<Readable> {
    if (!storageKey) return Readable.from(Buffer.from(noteText ?? ''));
    return fileStore.read(storageKey).catch((error: unknown) => {
      throw storageFailure(request, error);
    });
  }

  app.get(
    '/files/:fileId',
    { config: { access: 'viewPlans' }, schema: { summary: "Download a file's content", params: fileParams } },
    async (request, reply) => {
      const file = await readRecord(request.params.fileId);
      const content = await openContent(request, file);
      return reply
        .type(file.kind === 'note' ? `${file.mime}; charset=utf-8` : file.mime)
        .header('content-length', file.sizeBytes)
        .header('content-disposition', attachmentNamed(downloadName(file)))
        .send(content);
    },
  );

  app.get(
    '/files/:fileId/thumbnail',
    {
      config: { access: 'viewPlans' },
      schema: { summary: 'Get a small square JPEG of an image', params: fileParams },
    },
    async (request, reply) => {
      const file = await readRecord(request.params.fileId);
      if (!isImage(file)) throw notFound('image');
      const image = await buffer(await openContent(request, file));
      return reply.type('image/jpeg').send(await drawThumbnail(image));
    },
  );
};
