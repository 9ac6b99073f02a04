import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';

import { currentUser } from '@/store/sessionStore';
import { logger } from '@/utils/logger';
import { DAY, SECOND } from '@outdoor/contract/time';

import { isRefusal } from './errors';

const CACHE_LIFETIME_MS = 7 * DAY;

export const queryClient = new QueryClient({
  defaultOptions: {
    // Only a request can tell whether our server is reachable, so none waits for a network flag.
    queries: {
      networkMode: 'always',
      staleTime: 30 * SECOND,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failures, error) => failures < 1 && !isRefusal(error),
    },
    mutations: { networkMode: 'always' },
  },
});

/**
 * Keeps the queries marked `meta: { persist: true }` on the device for one account.
 * Returns a function that erases that account's cache.
 */
export const persistQueries = (userId: string): (() => void) => {
  const key = `queries:${userId}`;
  const persister = createAsyncStoragePersister({
    key,
    storage: {
      getItem: name => AsyncStorage.getItem(name),
      removeItem: name => AsyncStorage.removeItem(name),
      // Writes are throttled, so one can come after the sign-out.
      setItem: async (name, value) => {
        if (currentUser()?.id === userId) await AsyncStorage.setItem(name, value);
      },
    },
  });
  const [stop, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // A query whose refetch failed still holds the data to show offline, unless it was refused.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.persist === true && state.data !== undefined && !isRefusal(state.error),
    },
  });
  restored.catch(error => logger.warn('Cache not restored', error));

  return () => {
    stop();
    queryClient.clear();
    AsyncStorage.removeItem(key).catch(error => logger.warn('Cache not erased', error));
  };
};
