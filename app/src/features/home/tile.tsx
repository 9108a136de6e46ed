import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconDisc } from '../../ui/icon';
import type { IconComponent } from '../../ui/icons';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface TileProps {
  icon: IconComponent;
  label: string;
  href: Href;
  isPrimary?: boolean;
}

/** From this text scale on, the longest label no longer fits a third of a narrow screen. */
const TWO_COLUMN_FONT_SCALE = 1.5;

export function Tile({ icon, label, href, isPrimary }: TileProps) {
  const { fontScale } = useWindowDimensions();
  const width = fontScale < TWO_COLUMN_FONT_SCALE ? '33.3%' : '50%';
  return (
    <Touchable onPress={() => router.navigate(href)} style={[styles.tile, { width }]}>
      {isPrimary ? (
        <IconDisc icon={icon} color="onBrand" background="brand" size={64} />
      ) : (
        <IconDisc icon={icon} size={48} />
      )}
      <Text variant={isPrimary ? 'label' : 'caption'} isCentered>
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
  tile: { alignItems: 'center', gap: 6, paddingVertical: SPACE.sm },
});
