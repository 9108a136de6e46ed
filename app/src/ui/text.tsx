import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

/** Large type is already legible, and at twice its size an amount would not fit on one line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  display: 1,
  headline: 1.4,
  title: 1.7,
};

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
