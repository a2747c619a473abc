import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { randomUUID } from 'expo-crypto';

import { ApiError } from '@/api/errors';
import { createQueryClient } from '@/api/queryClient';
import { createQueryPersistence, QUERY_CACHE_STORAGE_KEY } from '@/api/queryPersistence';
import { createRoster, createStudentSummary, SHEET_SESSION } from '@/dev/mockApi/attendance';

import { USER_ID } from '../support/mockApi';

const DAY_MS = 86_400_000;

function createAccountCache(userId = USER_ID) {
  const queryClient = createQueryClient();
  const { persistOptions, enableWrites } = createQueryPersistence(queryClient, userId);
  return {
    queryClient,
    disableWrites: enableWrites(),
    saveCache: () => persistQueryClientSave({ queryClient, ...persistOptions }),
    restoreCache: () => persistQueryClientRestore({ queryClient, ...persistOptions }),
  };
}

async function restoreQueryClient(userId = USER_ID) {
  const { queryClient, restoreCache } = createAccountCache(userId);
  await restoreCache();
  return queryClient;
}

async function listRestoredKeys(userId = USER_ID) {
  const queries = (await restoreQueryClient(userId)).getQueryCache().getAll();
  return queries.map(({ queryKey }) => queryKey[0]);
}

async function saveAfterFailedRefetch(status) {
  const { queryClient, saveCache } = createAccountCache();
  const error = new ApiError('Failed', { kind: 'response', status });
  queryClient.setQueryData(['/roster'], 'cached');
  await queryClient.prefetchQuery({ queryKey: ['/roster'], queryFn: () => Promise.reject(error) });
  await saveCache();
}

/** 60 groups of 20 students, each with a marked class on every one of the 15 days. */
function createLargeSheetList() {
  const students = Array.from({ length: 1_200 }, () =>
    createStudentSummary(randomUUID(), 'Олександра Пономаренко', { passValidTo: '2027-01-31' }),
  );
  const items = Array.from({ length: 60 * 15 }, (_value, sessionIndex) => ({
    session: { ...SHEET_SESSION, id: randomUUID(), clubId: randomUUID(), groupId: randomUUID() },
    entries: Array.from({ length: 20 }, (_entry, index) => ({
      studentIndex: (sessionIndex % 60) * 20 + index,
      mark: 'present',
    })),
  }));
  return { students, items };
}

it('restores data that is three days old and drops data that is eight days old', async () => {
  const { queryClient, saveCache } = createAccountCache();
  queryClient.setQueryData(['/recent'], 'cached', { updatedAt: Date.now() - 3 * DAY_MS });
  queryClient.setQueryData(['/expired'], 'cached', { updatedAt: Date.now() - 8 * DAY_MS });

  await saveCache();

  expect(await listRestoredKeys()).toEqual(['/recent']);
});

it('restores nothing for another account', async () => {
  const { queryClient, saveCache } = createAccountCache();
  queryClient.setQueryData(['/roster'], 'cached');

  await saveCache();

  expect(await listRestoredKeys('another-user')).toEqual([]);
});

it('omits a query with skipsPersistence', async () => {
  const { queryClient, saveCache } = createAccountCache();
  await queryClient.prefetchQuery({
    queryKey: ['/signature'],
    queryFn: () => 'png',
    meta: { skipsPersistence: true },
  });

  await saveCache();

  expect(await listRestoredKeys()).toEqual([]);
});

it('keeps data whose refetch failed, without the error', async () => {
  await saveAfterFailedRefetch(500);

  expect((await restoreQueryClient()).getQueryState(['/roster'])).toMatchObject({
    data: 'cached',
    status: 'success',
    error: null,
  });
});

it('omits data whose refetch returned 403', async () => {
  await saveAfterFailedRefetch(403);

  expect(await listRestoredKeys()).toEqual([]);
});

it('skips a throttled write that comes due after writes were disabled', async () => {
  const { saveCache, disableWrites } = createAccountCache();
  await saveCache();
  const throttledSave = saveCache();

  disableWrites();
  await AsyncStorage.clear();
  await throttledSave;

  expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).toBeNull();
});

it('keeps the sheets of 1,200 students within 1.5 MB', async () => {
  const { queryClient, saveCache } = createAccountCache();
  const sheetList = createLargeSheetList();
  queryClient.setQueryData(['/attendance/sheets'], sheetList, { updatedAt: Date.now() - DAY_MS });
  queryClient.setQueryData(['/roster'], createRoster(sheetList.students));
  queryClient.setQueryData(['/me'], 'cached');

  await saveCache();

  const storedJson = String(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY));
  expect(Buffer.byteLength(storedJson)).toBeLessThanOrEqual(1_500_000);
  expect(await listRestoredKeys()).toEqual(['/attendance/sheets', '/me']);
});

it('counts bytes, and drops the oldest query that is not on screen', async () => {
  const { queryClient, saveCache } = createAccountCache();
  ['/newest', '/older', '/on-screen'].forEach((key, ageDays) =>
    queryClient.setQueryData([key], 'ї'.repeat(300_000), {
      updatedAt: Date.now() - ageDays * DAY_MS,
    }),
  );
  new QueryObserver(queryClient, { queryKey: ['/on-screen'], staleTime: Infinity }).subscribe(
    jest.fn(),
  );

  await saveCache();

  expect(await listRestoredKeys()).toEqual(['/on-screen', '/newest']);
});
