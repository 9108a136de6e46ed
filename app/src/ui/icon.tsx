import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './icons';
import { RADIUS, useColors, type ColorName } from './theme';

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'textMuted', size = 22 }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}

export function IconDisc({
  icon,
  color = 'brand',
  background = 'brandSurface',
  size = 40,
}: IconProps & { background?: ColorName }) {
  const colors = useColors();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
