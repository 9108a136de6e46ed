import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { MONOGRAM_COLORS, RADIUS } from '../../ui/theme';

/** An operator's initials on a colour derived from its name, so it looks the same on every screen. */
export function Monogram({ name, size = 40 }: { name: string; size?: number }) {
  const words = name.trim().split(/\s+/);
  const initials = [words[0], words.slice(1).at(-1)]
    .map((word = '') => Array.from(word)[0])
    .join('');
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = MONOGRAM_COLORS[checksum % MONOGRAM_COLORS.length];

  return (
    <View aria-hidden style={[styles.monogram, { width: size, height: size, backgroundColor }]}>
      <Text variant={size < 36 ? 'caption' : 'strong'} color="onHeader" allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  monogram: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
