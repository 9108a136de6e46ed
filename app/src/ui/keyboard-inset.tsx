import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from './theme';

/**
 * Keeps all screens above the keyboard, since edge to edge Android does not resize the window. It
 * is mounted once: one per screen would miss a keyboard that the previous screen left open.
 */
export function KeyboardInset({ children }: { children: ReactNode }) {
  const colors = useColors();
  // The keyboard covers the bottom inset, which every screen already leaves free.
  const offset = -useSafeAreaInsets().bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={offset}
      style={{ flex: 1, backgroundColor: colors.surface }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
