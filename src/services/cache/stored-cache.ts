// The device's copy of the last loaded data, which is what the app shows after a restart without a network.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, type Query, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  removeOldestQuery,
  type PersistedClient,
  type Persister,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { isRefusal } from '../../utils/api-error';

const STORAGE_KEY = 'bunting.cache';
/** Raise it when the app can no longer show the responses that an earlier release stored. */
const FORMAT = 1;
/** Android writes a row of over 2 MB but can't read it back. This also fits a browser's 5 MB. */
const MOST_BYTES = 1_900_000;
/** Saving waits for a lull, so that it never stands between a tap and what the tap shows. */
const LULL_MS = 1000;

const encoder = new TextEncoder();

/** Keeps the most recently loaded answers that fit, each marked to be read again at the first chance. */
function serialize({ clientState, ...stamp }: PersistedClient): string {
  let room = MOST_BYTES;
  const queries = clientState.queries
    .map(({ queryKey, queryHash, state }) => ({
      queryKey,
      queryHash,
      state: { ...state, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
    }))
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .filter((query) => {
      const bytes = encoder.encode(JSON.stringify(query)).length;
      if (bytes > room) return false;
      room -= bytes;
      return true;
    });
  return JSON.stringify({ ...stamp, clientState: { queries, mutations: [] } });
}

const persister: Persister = {
  async persistClient(persistedClient) {
    await AsyncStorage.setItem(STORAGE_KEY, serialize(persistedClient)).catch((error: Error) => {
      const smaller = removeOldestQuery({ persistedClient, error, errorCount: 1 });
      return smaller && persister.persistClient(smaller);
    });
  },
  async restoreClient() {
    const stored = await AsyncStorage.getItem(STORAGE_KEY);
    return stored ? (JSON.parse(stored) as PersistedClient) : undefined;
  },
  removeClient: () => AsyncStorage.removeItem(STORAGE_KEY),
};

/** Data outlasts a read that failed, but not one that the server refused. Files' contents are too large. */
function isWorthKeeping({ queryKey: [resource], state }: Query): boolean {
  return resource !== 'files' && state.data !== undefined && !isRefusal(state.error);
}

function optionsFor(queryClient: QueryClient, owner: string): PersistQueryClientOptions {
  return {
    queryClient,
    persister,
    buster: `${FORMAT} ${owner}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isWorthKeeping },
  };
}

/** A copy that is someone else's, or unreadable, is deleted instead. */
export function restoreCache(queryClient: QueryClient, owner: string): Promise<void> {
  return persistQueryClientRestore(optionsFor(queryClient, owner)).catch(() => undefined);
}

/** Keeps the copy up to date, until the returned function is called. */
export function keepCacheStored(queryClient: QueryClient, owner: string): () => void {
  const seenData = new WeakMap<object, unknown>();
  let plannedSave: ReturnType<typeof setTimeout> | undefined;

  function save(): void {
    clearTimeout(plannedSave);
    plannedSave = undefined;
    void persistQueryClientSave(optionsFor(queryClient, owner));
  }

  const stopWatchingCache = queryClient.getQueryCache().subscribe(({ type, query }) => {
    // Most reads bring nothing new, and then react-query keeps the very same object.
    if (type !== 'removed' && seenData.get(query) === query.state.data) return;
    seenData.set(query, query.state.data);
    clearTimeout(plannedSave);
    plannedSave = setTimeout(save, LULL_MS);
  });
  // An app that leaves the front may not get to run again.
  const stopWatchingFocus = focusManager.subscribe((isInFront) => {
    if (!isInFront && plannedSave) save();
  });

  return () => {
    stopWatchingCache();
    stopWatchingFocus();
    clearTimeout(plannedSave);
  };
}

export async function forgetStoredCache(): Promise<void> {
  await persister.removeClient();
}
