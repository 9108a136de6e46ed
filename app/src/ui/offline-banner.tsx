import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../api/connectivity';
import { Icon } from './icon';
import { WifiOffIcon } from './icons';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';

export function OfflineBanner() {
  const { t } = useTranslation();
  const colors = useColors();
  if (useIsOnline()) return null;
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.warningSurface }]}
    >
      <Icon icon={WifiOffIcon} color="warning" size={18} />
      <Text variant="label" color="warning" style={styles.text}>
        {t('common.offlineBanner')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1 },
});
