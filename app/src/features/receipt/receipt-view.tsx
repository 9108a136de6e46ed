import type { Receipt } from '@pos/contract/schemas/sales';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { SplitLine } from '../../ui/rows';
import { Text } from '../../ui/text';
import { LIGHT_COLORS, SPACE } from '../../ui/theme';
import { STATUS_APPEARANCES } from '../sales/sale-status';

/** The view that is shared as an image. It is opaque white in dark mode too, with square corners. */
export function ReceiptView({ receipt, ref }: { receipt: Receipt; ref: Ref<View> }) {
  const { icon: StatusIcon, color } = STATUS_APPEARANCES[receipt.status];
  return (
    // Android drops a layout-only view from its hierarchy unless it is not collapsable.
    <View ref={ref} collapsable={false} style={styles.receipt}>
      <View style={styles.header}>
        <Text variant="title" isCentered style={styles.text}>
          {receipt.store_name}
        </Text>
        <Text variant="display" style={styles.text}>
          {receipt.formatted_amount}
        </Text>
        <View style={styles.status}>
          <StatusIcon aria-hidden color={LIGHT_COLORS[color]} size={20} />
          <Text variant="strong" style={{ color: LIGHT_COLORS[color] }}>
            {receipt.status_label}
          </Text>
        </View>
      </View>
      {receipt.lines.map(({ label, value }) => (
        <SplitLine key={label}>
          <Text variant="small" style={styles.mutedText}>
            {label}
          </Text>
          <Text variant="label" style={styles.text}>
            {value}
          </Text>
        </SplitLine>
      ))}
      <Text variant="small" isCentered style={styles.mutedText}>{`#${receipt.number}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: { gap: SPACE.sm, padding: SPACE.lg, backgroundColor: LIGHT_COLORS.surface },
  header: {
    alignItems: 'center',
    paddingBottom: SPACE.lg,
    marginBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: LIGHT_COLORS.divider,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: { color: LIGHT_COLORS.text },
  mutedText: { color: LIGHT_COLORS.textMuted },
});
