import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useConnectivityProbe } from '../../api/connectivity';
import type { SessionState } from '../../api/session';
import { KeyboardInset } from '../../ui/keyboard-inset';
import { ColorsContext, useSystemColors } from '../../ui/theme';
import { ToastHost } from '../../ui/toast-host';
import { useSessionState } from '../access/account';
import { ActivityTracker } from '../access/activity-tracker';
import { SCREEN_OPTIONS } from './screen-options';
import { useRetryToast } from './use-retry-toast';

function getAccessLevel({ session, sessionEnd }: SessionState) {
  if (session) return session.account.store.status;
  return sessionEnd?.reason === 'disabled' ? 'disabled' : 'signedOut';
}

export function RootLayout() {
  const accessLevel = useSessionState(getAccessLevel);
  const colors = useSystemColors();
  useConnectivityProbe();
  useRetryToast();

  return (
    <ColorsContext value={colors}>
      <GestureHandlerRootView style={styles.root}>
        <StatusBar style="light" />
        <ActivityTracker>
          <KeyboardInset>
            <Stack screenOptions={SCREEN_OPTIONS}>
              <Stack.Protected guard={accessLevel === 'active'}>
                <Stack.Screen name="(store)" />
              </Stack.Protected>
              <Stack.Protected guard={accessLevel === 'signedOut'}>
                <Stack.Screen name="sign-in" />
                <Stack.Screen name="register" />
                <Stack.Screen name="forgot-pin" />
              </Stack.Protected>
              <Stack.Protected guard={accessLevel === 'pending'}>
                <Stack.Screen name="pending" />
              </Stack.Protected>
              <Stack.Protected guard={accessLevel === 'disabled'}>
                <Stack.Screen name="disabled" />
              </Stack.Protected>
            </Stack>
          </KeyboardInset>
        </ActivityTracker>
        <ToastHost />
      </GestureHandlerRootView>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
