import type { PushEvent } from '@pos/contract/push';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { probeServer, useIsOnline } from '../../api/connectivity';
import { openPushChannel } from '../../api/push-channel';
import { useServices, type Services } from '../../services';
import { refreshAccount, useSessionState } from '../access/account';
import { BALANCE_KEY } from '../balance/queries';
import { SALE_KEYS } from '../sales/sale-cache';
import { NOTIFICATIONS_KEY } from './queries';

/** Keeps the push channel open for as long as the session lasts and the server answers. */
export function usePushChannel(): void {
  const services = useServices();
  const token = useSessionState((state) => state.session?.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) return;
    return openPushChannel(services.apiUrl, token, {
      onEvent: (event) => handlePushEvent(services, event),
      onDisconnect({ isUnauthorized }) {
        // The response says which it was: the session ended, or the store is pending or disabled.
        if (isUnauthorized) refreshAccount(services);
        else probeServer(services.api);
      },
    });
  }, [services, token, isOnline]);
}

/** Opens Notifications for a tapped notification, also for one tapped before sign-in. */
export function useNotificationTaps(): void {
  const { notifications } = useServices().device;
  const channelName = useTranslation().t('notifications.title');

  useEffect(() => {
    // Without the permission the list and the badge still update.
    notifications.requestPermission(channelName).catch(() => undefined);
  }, [notifications, channelName]);

  useEffect(
    () => notifications.subscribeToTaps(() => router.navigate('/notifications')),
    [notifications],
  );
}

/** An event is only a hint: what it announces is fetched from the server. */
function handlePushEvent(services: Services, event: PushEvent): void {
  const { queryClient, device } = services;
  const invalidateKeys = (...queryKeys: string[][]) =>
    queryKeys.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));

  if (event.type === 'ready') {
    invalidateKeys(NOTIFICATIONS_KEY, BALANCE_KEY, SALE_KEYS.all);
    refreshAccount(services);
  } else if (event.type === 'balance') {
    invalidateKeys(BALANCE_KEY, SALE_KEYS.all);
  } else if (event.type === 'notification') {
    invalidateKeys(NOTIFICATIONS_KEY);
    const { notification_id: id, title, body } = event;
    device.notifications.showNotification({ id, title, body }).catch(() => undefined);
  }
}
