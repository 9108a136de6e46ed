import { StyleSheet, View } from 'react-native';
import type { Detail } from './rows';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';

/** Labelled values side by side, leaving out those without a value. */
export function StatCards({ stats }: { stats: Detail[] }) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {stats
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label} accessible style={[styles.card, { borderColor: colors.divider }]}>
            <Text variant="small" color="textMuted">
              {label}
            </Text>
            <Text variant="title">{value}</Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  card: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
