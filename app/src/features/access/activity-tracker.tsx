import { useEffect, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { refreshAccount } from './account';

const EXPIRY_CHECK_INTERVAL_MS = 5000;

/** Counts every touch inside it as the clerk's activity, and ends the session when it is due. */
export function ActivityTracker({ children }: { children: ReactNode }) {
  const services = useServices();
  const { session } = services;

  useEffect(() => {
    const timer = setInterval(() => session.expireIfDue(), EXPIRY_CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => session.expireIfDue());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [session]);

  /** Returns false, so that the touch goes on to its target. */
  function observeTouch(): boolean {
    session.recordTouch();
    if (session.hasUnreportedActivity()) refreshAccount(services);
    return false;
  }

  return (
    <View style={styles.tracker} onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ tracker: { flex: 1 } });
