import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { ChevronDownIcon } from './icons';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `choice` is one of a set, `menu` opens a sheet, and `action` does something at once. */
  kind: 'choice' | 'menu' | 'action';
  isSelected?: boolean;
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, onPress, kind, isSelected = false, leading, style }: ChipProps) {
  const colors = useColors();
  const foreground = isSelected ? 'onBrand' : 'text';
  return (
    <Touchable
      role={kind === 'choice' ? 'radio' : 'button'}
      aria-checked={kind === 'choice' ? isSelected : undefined}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.brand : colors.surfaceMuted },
        style,
      ]}
    >
      {leading}
      <Text variant={kind === 'choice' ? 'strong' : 'label'} color={foreground}>
        {label}
      </Text>
      {kind === 'menu' && <Icon icon={ChevronDownIcon} color={foreground} size={16} />}
    </Touchable>
  );
}

/** A row that scrolls sideways from edge to edge of a padded parent. */
export function HorizontalScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
  scrollerContent: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
