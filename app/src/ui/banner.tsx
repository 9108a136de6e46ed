import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import {
  ChevronRightIcon,
  CircleAlertIcon,
  CircleCheckIcon,
  InfoIcon,
  TriangleAlertIcon,
  type IconComponent,
} from './icons';
import { Text } from './text';
import { RADIUS, SPACE, useColors, type Tone } from './theme';
import { Touchable } from './touchable';

const TONE_ICONS = {
  brand: InfoIcon,
  success: CircleCheckIcon,
  warning: TriangleAlertIcon,
  danger: CircleAlertIcon,
};

interface Props {
  tone: Tone;
  title: string;
  message?: string | null;
  icon?: IconComponent;
  /** A banner that opens something shows only the start of its message. */
  onPress?: () => void;
}

export function Banner({ tone, title, message, icon = TONE_ICONS[tone], onPress }: Props) {
  const colors = useColors();
  const style = [styles.banner, { backgroundColor: colors[`${tone}Surface`] }];
  const content = (
    <>
      <Icon icon={icon} color={tone} />
      <View style={styles.text}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {!!message && (
          <Text variant="small" numberOfLines={onPress ? 2 : undefined}>
            {message}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon icon={ChevronRightIcon} color={tone} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
  },
  text: { flex: 1 },
});
