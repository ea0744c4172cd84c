// The two hooks that every service is made of. A query's key is its path.

import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use } from 'react';
import { InViewContext } from '../contexts/InViewContext';
import { api } from './client';
import { createRecord } from './create-record';

const REFRESH_MS = 20_000;

export function keyOf(path: string): string[] {
  return path.split('/').slice(1);
}

/** A read in the middle of a change would briefly undo what is already shown. */
function changesSettled(queryClient: QueryClient): Promise<void> {
  return new Promise((resolve) => {
    if (queryClient.isMutating() === 0) return resolve();
    const stopWaiting = queryClient.getMutationCache().subscribe(() => {
      if (queryClient.isMutating() > 0) return;
      stopWaiting();
      resolve();
    });
  });
}

/** Reads a path, and keeps it fresh for as long as its screen is the one in view. */
export function useResource<Data>(path: string, knownAlready?: Data): UseQueryResult<Data> {
  const queryClient = useQueryClient();
  return useQuery({
    initialData: knownAlready,
    initialDataUpdatedAt: 0,
    queryKey: keyOf(path),
    async queryFn() {
      await changesSettled(queryClient);
      return api.get<Data>(path);
    },
    subscribed: use(InViewContext),
    refetchInterval: REFRESH_MS,
  });
}

export type Change<Input, Result = unknown> = (input: Input) => Promise<Result>;

/** Rewrites what is cached for a path, if anything is. */
export type EditCache = <Data>(path: string, edit: (data: Data) => Data) => void;

interface ChangeOptions<Input, Result> {
  /** Changes that name the same line reach the server one by one, in the order in which they were made. */
  line?: string;
  /** Shows the change before the server answers. If the call fails, what it returns is run to take that back. */
  showAtOnce?: (input: Input, edit: EditCache) => () => void;
  /** Shows the server's answer without waiting for the lists to be read again. */
  showResult?: (result: Result, edit: EditCache, input: Input) => void;
}

function cacheEditor(queryClient: QueryClient): EditCache {
  return <Data>(path: string, edit: (data: Data) => Data) => {
    const queryKey = keyOf(path);
    if (queryClient.getQueryData(queryKey) === undefined) return;
    // A read that began before this change would put the old data back.
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData<Data>(queryKey, (data) => data && edit(data));
  };
}

/** A call that changes something. Afterwards everything counts as stale, so no list can miss the change. */
export function useChange<Input = void, Result = unknown>(
  send: Change<Input, Result>,
  { line, showAtOnce, showResult }: ChangeOptions<Input, Result> = {},
): Change<Input, Result> {
  const queryClient = useQueryClient();
  const edit = cacheEditor(queryClient);
  return useMutation({
    scope: line === undefined ? undefined : { id: line },
    mutationFn: (input: Input) => send(input),
    onMutate: (input) => ({ takeBack: showAtOnce?.(input, edit) }),
    onSuccess: (result, input) => showResult?.(result, edit, input),
    onError: (_error, _input, shown) => shown?.takeBack?.(),
    onSettled: () => void queryClient.invalidateQueries(),
  }).mutateAsync;
}

export interface ListChanges<Item, New, Changes> {
  add: Change<New, Item>;
  update: Change<{ id: string; changes: Changes }, Item>;
  remove: Change<string, void>;
}

/** Puts a saved item in its place in a list, or at the end if it is new. */
export function withItem<Item extends { id: string }>(items: Item[], saved: Item): Item[] {
  return items.some(({ id }) => id === saved.id)
    ? items.map((item) => (item.id === saved.id ? saved : item))
    : [...items, saved];
}

export function useRemoveSeveral(path: string): Change<string[]> {
  return useChange((ids: string[]) => api.post(`${path}/delete`, { ids }), {
    showResult: (_, edit, ids) =>
      edit<{ id: string }[]>(path, (items) => items.filter(({ id }) => !ids.includes(id))),
  });
}

/** Create, PATCH and DELETE for the list at a path. */
export function useListChanges<Item extends { id: string }, New extends object, Changes extends object>(
  path: string,
): ListChanges<Item, New, Changes> {
  const showResult = (saved: Item, edit: EditCache): void =>
    edit<Item[]>(path, (items) => withItem(items, saved));
  return {
    add: useChange((item: New) => createRecord<Item>(path, item), { showResult }),
    update: useChange(({ id, changes }) => api.patch<Item>(`${path}/${id}`, changes), { showResult }),
    remove: useChange((id: string) => api.delete(`${path}/${id}`), {
      showResult: (_, edit, id) => edit<Item[]>(path, (items) => items.filter((item) => item.id !== id)),
    }),
  };
}
