import { Toaster } from 'sonner-native';
import { RADIUS, TYPOGRAPHY, useColors } from './theme';

const TOAST_DURATION_MS = 6000;

/** At the top, where a toast never covers the main action. */
export function ToastHost() {
  const colors = useColors();
  return (
    <Toaster
      position="top-center"
      visibleToasts={2}
      duration={TOAST_DURATION_MS}
      toastOptions={{
        style: {
          backgroundColor: colors.surfaceMuted,
          borderColor: colors.outline,
          borderWidth: 1,
          borderRadius: RADIUS.field,
        },
        titleStyle: { ...TYPOGRAPHY.strong, color: colors.text },
        descriptionStyle: { ...TYPOGRAPHY.small, color: colors.textMuted },
      }}
    />
  );
}
