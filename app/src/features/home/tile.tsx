import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '../../ui/icon';
import type { IconComponent } from '../../ui/icons';
import { Text } from '../../ui/text';
import { SPACE, useHasLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface TileProps {
  icon: IconComponent;
  label: string;
  href: Href;
  isPrimary?: boolean;
}

export function Tile({ icon, label, href, isPrimary }: TileProps) {
  const isRow = useHasLargeText();
  return (
    <Touchable onPress={() => router.navigate(href)} style={isRow ? styles.row : styles.tile}>
      {isPrimary ? (
        <IconDisc icon={icon} color="onBrand" background="brand" size={64} />
      ) : (
        <IconDisc icon={icon} size={48} />
      )}
      <Text variant={isPrimary ? 'label' : 'caption'} isCentered={!isRow} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function TileGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.sm },
  tile: { width: '33.3%', alignItems: 'center', gap: 6, paddingVertical: SPACE.sm },
  row: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    padding: SPACE.sm,
  },
  label: { flexShrink: 1 },
});
