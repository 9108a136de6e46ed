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
  unknown: { icon: CircleQuestionMarkIcon, color: 'warning', header: 'warningHeader' },
  pending: { icon: ClockIcon, color: 'warning', header: 'header' },
  confirmed: { icon: CircleCheckIcon, color: 'success', header: 'successHeader' },
  failed: { icon: CircleXIcon, color: 'danger', header: 'dangerHeader' },
  reversed: { icon: UndoIcon, color: 'textMuted', header: 'header' },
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
