import type { PlannedEvent, QrCode } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { api, call } from './client';
import { useResource } from './server-data';

/** The slug is in the key, so that a replaced link's code is never shown. */
export function useQrCode({ id, signupSlug }: PlannedEvent): UseQueryResult<QrCode> {
  return useResource(`/events/${id}/qr-code?for=${signupSlug}`);
}

export function fetchPrintout(eventId: string, name: 'plan' | 'flyer' | 'sign-in-sheet'): Promise<string> {
  return api.get(`/events/${eventId}/${name}`);
}

export function fetchCalendarFile(eventId: string): Promise<string> {
  return api.get(`/events/${eventId}/event.ics`);
}

/** As bytes, since reading it as text would drop the mark that Excel needs. */
export async function fetchRosterCsv(eventId: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(
    await call<ArrayBuffer>({ url: `/events/${eventId}/roster.csv`, responseType: 'arraybuffer' }),
  );
}
