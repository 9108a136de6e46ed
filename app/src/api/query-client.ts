import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import type { Device } from '../device/device';
import { NoResponseError } from './errors';

/** Spread into the options of a query that stays available offline, also after a restart. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: Infinity };

export function createQueryClient(): QueryClient {
  // The API client sets the online state. The default listener would follow the system's flag.
  onlineManager.setEventListener(() => undefined);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        refetchOnReconnect: 'always',
        // The retry waits until the server answers again.
        retry: (failureCount, error) => error instanceof NoResponseError && failureCount < 1,
        retryDelay: 0,
      },
      // By default an offline mutation is queued and sent on reconnecting. A sale never may be.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Restores the persisted queries and keeps them stored. Returns a function that clears the cache. */
export async function persistQueryCache(
  queryClient: QueryClient,
  { storage, appVersion }: Device,
): Promise<() => Promise<void>> {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'query-cache',
    serialize: (cache) => JSON.stringify(cache, keepFirstPage),
  });
  const options = { queryClient, persister, buster: appVersion };
  // An unreadable cache is discarded, and fetched again.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  await queryClient.invalidateQueries();
  persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });

  return async function clearCache() {
    queryClient.removeQueries();
    await persister.removeClient();
  };
}

/** Calls `onError` for every query and mutation that fails. */
export function subscribeToErrors(
  queryClient: QueryClient,
  onError: (error: unknown) => void,
): () => void {
  function handleEvent(event: { type: string; action?: { type: string; error?: unknown } }) {
    if (event.action?.type === 'error') onError(event.action.error);
  }
  const unsubscribeFromQueries = queryClient.getQueryCache().subscribe(handleEvent);
  const unsubscribeFromMutations = queryClient.getMutationCache().subscribe(handleEvent);
  return () => {
    unsubscribeFromQueries();
    unsubscribeFromMutations();
  };
}

/** A JSON replacer that bounds the stored size of an infinite query. */
function keepFirstPage(key: string, value: unknown): unknown {
  const isPageList = (key === 'pages' || key === 'pageParams') && Array.isArray(value);
  return isPageList ? value.slice(0, 1) : value;
}
