import { isImage, type EventFile, type FileChanges, type NewNote } from '@bunting/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { useListChanges, useResource, type ListChanges } from './server-data';
import { transfer } from './transfer';

const THUMBNAIL_RETRY_MS = 20_000;

/** A file's content never changes, so no other change makes it stale. */
const READ_ONCE = { staleTime: 'static', retry: false } as const;

export const filesPath = (eventId: string): string => `/events/${eventId}/files`;

export function useFiles(eventId: string): UseQueryResult<EventFile[]> {
  return useResource(filesPath(eventId));
}

export function useFileChanges(eventId: string): ListChanges<EventFile, NewNote, FileChanges> {
  return useListChanges(filesPath(eventId));
}

async function download(url: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await transfer<ArrayBuffer>({ url, responseType: 'arraybuffer' }));
}

/** A browser's image can't send the member's token, so images are fetched first and shown from memory. */
export function asImageUri(content: Uint8Array, mime: string): string {
  return `data:${mime};base64,${fromByteArray(content)}`;
}

export function useFileContent({ id }: EventFile): UseQueryResult<Uint8Array<ArrayBuffer>> {
  return useQuery({
    ...READ_ONCE,
    queryKey: ['files', id],
    queryFn: () => download(`/files/${id}`),
    gcTime: 0,
  });
}

/** Undefined until it has loaded, and for a file that is no image. */
export function useThumbnailUri(file: EventFile): string | undefined {
  return useQuery({
    ...READ_ONCE,
    queryKey: ['files', file.id, 'thumbnail'],
    queryFn: async () => asImageUri(await download(`/files/${file.id}/thumbnail`), 'image/jpeg'),
    enabled: isImage(file),
    refetchInterval: ({ state }) => state.data === undefined && THUMBNAIL_RETRY_MS,
  }).data;
}
