import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useServices } from '../services';
import type { ApiClient } from './client';

const PROBE_INTERVAL_MS = 3000;

const subscribeToOnlineState = (onChange: () => void) => onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

/** Sends a request only for its effect on the online state. */
export function probeServer(api: ApiClient): void {
  api.GET('/health').catch(() => undefined);
}

/** Probes the server when the network changes, and repeatedly while it does not answer. */
export function useConnectivityProbe(): void {
  const { api, device } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => device.subscribeToNetworkChanges(() => probeServer(api)), [api, device]);

  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(() => probeServer(api), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isOnline]);
}
