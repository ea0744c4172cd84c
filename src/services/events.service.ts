import type {
  DeletionPreview,
  EditPreview,
  EventChanges,
  NewEvent,
  PlannedEvent,
  Repeat,
} from '@bunting/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useBoard } from '../contexts/BoardContext';
import { api } from './client';
import { createRecord } from './create-record';
import { keyOf, useChange, useResource, withItem, type Change, type EditCache } from './server-data';

const listPath = (orgId: string): string => `/orgs/${orgId}/events`;
const eventPath = (eventId: string): string => `/events/${eventId}`;

export function useEvents(): UseQueryResult<PlannedEvent[]> {
  return useResource(listPath(useBoard().org.id));
}

/** Opens at once with what the list already knows. */
export function useEvent(eventId: string): UseQueryResult<PlannedEvent> {
  const listed = useQueryClient().getQueryData<PlannedEvent[]>(keyOf(listPath(useBoard().org.id)));
  return useResource(
    eventPath(eventId),
    listed?.find(({ id }) => id === eventId),
  );
}

function showResult(event: PlannedEvent, edit: EditCache): void {
  edit<PlannedEvent>(eventPath(event.id), () => event);
  edit<PlannedEvent[]>(listPath(event.orgId), (events) => withItem(events, event));
}

export function useCreateEvent(): Change<NewEvent, PlannedEvent> {
  const { org } = useBoard();
  return useChange((event: NewEvent) => createRecord<PlannedEvent>(listPath(org.id), event, eventPath), {
    showResult,
  });
}

export function useEditEvent(): Change<{ id: string; changes: EventChanges }, PlannedEvent> {
  return useChange(({ id, changes }) => api.patch<PlannedEvent>(eventPath(id), changes), { showResult });
}

export function useOpenSignups(event: PlannedEvent): Change<boolean> {
  const path = eventPath(event.id);
  return useChange((signupsOpen: boolean) => api.patch(path, { signupsOpen }), {
    line: path,
    showAtOnce(signupsOpen, edit) {
      edit<PlannedEvent>(path, (shown) => ({ ...shown, signupsOpen }));
      return () => edit<PlannedEvent>(path, (shown) => ({ ...shown, signupsOpen: !signupsOpen }));
    },
  });
}

export function useRepeatEvent(eventId: string): Change<Repeat, PlannedEvent> {
  return useChange((repeat: Repeat) => api.post<PlannedEvent>(`${eventPath(eventId)}/repeat`, repeat), {
    showResult,
  });
}

export function useReplaceLink(eventId: string): Change<void, PlannedEvent> {
  return useChange(() => api.post<PlannedEvent>(`${eventPath(eventId)}/replace-link`), { showResult });
}

export function useDeleteEvent(event: PlannedEvent): Change<void> {
  return useChange(() => api.delete(eventPath(event.id)), {
    showResult: (_, edit) =>
      edit<PlannedEvent[]>(listPath(event.orgId), (events) => events.filter(({ id }) => id !== event.id)),
  });
}

export function fetchEvent(eventId: string): Promise<PlannedEvent> {
  return api.get(eventPath(eventId));
}

export function previewEdit(eventId: string, changes: EventChanges): Promise<EditPreview> {
  return api.post(`${eventPath(eventId)}/edit-preview`, changes);
}

export function previewDeletion(eventId: string): Promise<DeletionPreview> {
  return api.get(`${eventPath(eventId)}/deletion-preview`);
}
