import { StyleSheet, View } from 'react-native';
import type { Detail } from './rows';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';

/** Labelled figures side by side, leaving out those without a value. */
export function Figures({ figures }: { figures: Detail[] }) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {figures
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <View key={label} accessible style={[styles.figure, { borderColor: colors.divider }]}>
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
  figure: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
