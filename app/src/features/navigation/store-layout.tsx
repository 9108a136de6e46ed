import { noop } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { toInfiniteQueryOptions } from '../../api/use-paged-query';
import { useServices } from '../../services';
import { AccountProvider, useSessionState } from '../access/account';
import { getCatalogQuery } from '../catalog/queries';
import { useNotificationTaps, usePushChannel } from '../notifications/push';
import { getHistoryQuery } from '../sales/queries';
import { SentSalesWatcher } from '../sell/sent-sales-watcher';
import { SCREEN_OPTIONS } from './screen-options';

/** The screens of an active store, and the work that goes on behind all of them. */
export function StoreLayout() {
  const account = useSessionState((state) => state.session?.account);
  usePushChannel();
  useNotificationTaps();
  useOfflineData();

  // For one render between the end of the session and the navigation away.
  if (!account) return null;
  return (
    <AccountProvider account={account}>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <SentSalesWatcher />
    </AccountProvider>
  );
}

/** Fetches what must be available offline, even if its screen has never been opened. */
function useOfflineData(): void {
  const services = useServices();
  useEffect(() => {
    const { queryClient } = services;
    const historyQuery = toInfiniteQueryOptions(getHistoryQuery(services, {}));
    queryClient.query(getCatalogQuery(services)).catch(noop);
    queryClient.infiniteQuery(historyQuery).catch(noop);
  }, [services]);
}
