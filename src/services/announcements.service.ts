import type { Announcement, NewAnnouncement } from '@bunting/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { useChange, useResource, type Change } from './server-data';

const announcementsPath = (eventId: string): string => `/events/${eventId}/announcements`;

export function useAnnouncements(eventId: string): UseQueryResult<Announcement[]> {
  return useResource(announcementsPath(eventId));
}

export function useSendAnnouncement(eventId: string): Change<NewAnnouncement, Announcement> {
  return useChange((announcement: NewAnnouncement) =>
    api.post<Announcement>(announcementsPath(eventId), announcement),
  );
}
