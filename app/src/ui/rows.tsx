import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconDisc } from './icon';
import { CheckIcon, ChevronRightIcon, type IconComponent } from './icons';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './touchable';

/** Two ends of one line. The end moves to a line of its own when large text needs the width. */
export function SplitLine({ children }: { children: ReactNode }) {
  return <View style={styles.splitLine}>{children}</View>;
}

interface ListRowProps {
  children: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({ children, leading, trailing, onPress }: ListRowProps) {
  const colors = useColors();
  const style = [styles.row, styles.divided, { borderColor: colors.divider }];
  const content = (
    <>
      {leading}
      <View style={styles.rowContent}>{children}</View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

interface LinkRowProps {
  icon: IconComponent;
  label: string;
  value?: string;
  onPress: () => unknown;
}

export function LinkRow({ icon, label, value, onPress }: LinkRowProps) {
  return (
    <ListRow
      leading={<IconDisc icon={icon} />}
      trailing={<Icon icon={ChevronRightIcon} size={20} />}
      onPress={onPress}
    >
      <Text>{label}</Text>
      {!!value && (
        <Text variant="small" color="textMuted">
          {value}
        </Text>
      )}
    </ListRow>
  );
}

interface RadioRowProps {
  children: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ children, isSelected, onPress }: RadioRowProps) {
  const colors = useColors();
  const markStyle = isSelected
    ? { borderColor: colors.brand, backgroundColor: colors.brand }
    : { borderColor: colors.outline };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, styles.radioRow, isSelected && { backgroundColor: colors.brandSurface }]}
    >
      <View style={[styles.radioMark, markStyle]}>
        {isSelected && <Icon icon={CheckIcon} color="onBrand" size={14} />}
      </View>
      <View style={styles.rowContent}>{children}</View>
    </Touchable>
  );
}

export interface Detail {
  label: string;
  value: string | null | undefined;
}

/** Lists labelled values, leaving out those without one. */
export function DetailList({ heading, details }: { heading?: string; details: Detail[] }) {
  return (
    <View>
      {!!heading && <SectionHeading>{heading}</SectionHeading>}
      {details
        .filter(({ value }) => value)
        .map(({ label, value }) => (
          <ListRow key={label}>
            <SplitLine>
              <Text variant="small" color="textMuted">
                {label}
              </Text>
              <Text variant="label" selectable>
                {value}
              </Text>
            </SplitLine>
          </ListRow>
        ))}
    </View>
  );
}

export function SectionHeading({ children }: { children: string }) {
  return (
    <Text role="heading" variant="strong" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  splitLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: 10 },
  divided: { borderBottomWidth: StyleSheet.hairlineWidth },
  rowContent: { flex: 1 },
  radioRow: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: RADIUS.field },
  radioMark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  heading: { paddingTop: SPACE.sm },
});
