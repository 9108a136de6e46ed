import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../api/connectivity';
import { useColors } from './theme';

/** A pull-to-refresh control that spins only for a pull, not for a refresh in the background. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      colors={[colors.header]}
      // Offline, the refresh stays pending until the server answers again.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
