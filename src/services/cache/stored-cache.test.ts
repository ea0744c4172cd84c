import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { ApiError } from '../../utils/api-error';
import { keepCacheStored, restoreCache } from './stored-cache';

const OWNER = 'alex@example.org';
const newClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

let client;
let stopStoring;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  AsyncStorage.setItem.mockClear();
  client = newClient();
  stopStoring = keepCacheStored(client, OWNER);
});
afterEach(() => {
  stopStoring();
  jest.useRealTimers();
});

async function keysAfterRestart(person = OWNER) {
  await jest.runAllTimersAsync();
  const restarted = newClient();
  await restoreCache(restarted, person);
  return restarted.getQueriesData({}).map(([[key]]) => key);
}

test('a burst of changes is saved once, afterwards, and a read that brings nothing new not at all', async () => {
  for (const done of [1, 2, 3]) {
    client.setQueryData(['tasks'], { done });
    await jest.advanceTimersByTimeAsync(500);
  }
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  client.setQueryData(['tasks'], { done: 3 });
  await jest.runAllTimersAsync();
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test("keeps the newest data that fits in Android's 2 MB row", async () => {
  const megabytes = { oldest: 0.8, older: 0.8, newer: 0.8, huge: 3 };
  for (const [updatedAt, [key, size]] of Object.entries(megabytes).entries()) {
    client.setQueryData([key], 'é'.repeat(size * 500_000), { updatedAt });
  }
  expect(await keysAfterRestart()).toEqual(['newer', 'older']);
});

test('a full storage costs the oldest data first', async () => {
  client.setQueryData(['older'], [], { updatedAt: 1 });
  client.setQueryData(['newer'], [], { updatedAt: 2 });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('QuotaExceededError'));
  expect(await keysAfterRestart()).toEqual(['newer']);
});

test('data outlasts a failed read, but not a refused one', async () => {
  for (const [key, status] of [
    ['failed', 503],
    ['refused', 404],
  ]) {
    client.setQueryData([key], []);
    const queryFn = () => Promise.reject(new ApiError({ code: key, message: key }, status));
    await client.prefetchQuery({ queryKey: [key], queryFn });
  }
  expect(await keysAfterRestart()).toEqual(['failed']);
});

test("someone else's copy is deleted unseen", async () => {
  client.setQueryData(['tasks'], []);
  expect(await keysAfterRestart('priya@example.org')).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
