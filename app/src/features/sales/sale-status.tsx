import type { SaleStatus } from '@pos/contract/sale-rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import {
  CircleCheckIcon,
  CircleQuestionMarkIcon,
  CircleXIcon,
  ClockIcon,
  UndoIcon,
} from '../../ui/icons';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';

/** `unknown` is a sale whose Send got no response. */
export type DisplayStatus = SaleStatus | 'unknown';

export const STATUS_APPEARANCES = {
  unknown: { icon: CircleQuestionMarkIcon, color: 'warning', band: 'warningBand' },
  pending: { icon: ClockIcon, color: 'warning', band: 'band' },
  confirmed: { icon: CircleCheckIcon, color: 'success', band: 'successBand' },
  failed: { icon: CircleXIcon, color: 'danger', band: 'dangerBand' },
  reversed: { icon: UndoIcon, color: 'textMuted', band: 'band' },
} as const;

export function StatusBadge({ status }: { status: DisplayStatus }) {
  const { t } = useTranslation();
  const { icon, color } = STATUS_APPEARANCES[status];
  return (
    <View style={styles.badge}>
      <Icon icon={icon} color={color} size={16} />
      <Text variant="label" color={color} style={styles.label}>
        {t(`sale.statuses.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
