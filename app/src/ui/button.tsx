import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { IconComponent } from './icons';
import { Text } from './text';
import { RADIUS, SPACE, useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

const APPEARANCES = {
  primary: { background: 'brand', foreground: 'onBrand' },
  secondary: { background: 'brandSurface', foreground: 'brand' },
  danger: { background: 'dangerHeader', foreground: 'onHeader' },
  link: { background: 'surface', foreground: 'brand' },
} as const;

const DISABLED_APPEARANCE = { background: 'surfaceMuted', foreground: 'outline' } as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof APPEARANCES;
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
}: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = isDisabled ? DISABLED_APPEARANCE : APPEARANCES[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={20} />}
      <Text variant="strong" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which stack when large text needs the width. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  isDisabled?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onHeader',
  isDisabled,
  badgeCount = 0,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.iconButton, isDisabled && styles.dimmed]}
    >
      <Icon icon={icon} color={color} size={24} />
      {badgeCount > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.onHeader }]}>
          <Text variant="caption" color="header" isCentered allowFontScaling={false}>
            {badgeCount > 9 ? '9+' : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: 28,
  },

  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.35 },
  badge: {
    position: 'absolute',
    top: 4,
    right: 2,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
