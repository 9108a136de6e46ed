import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { XIcon } from './icons';
import { RadioRow } from './rows';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet, open while it is mounted. Hardware Back and a tap outside close it. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
        <View
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.fill}>
              {title}
            </Text>
            <IconButton
              icon={XIcon}
              color="textMuted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        </View>
      </View>
    </Modal>
  );
}

interface OptionListProps<Value> {
  options: readonly Value[];
  selected: Value | undefined;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function OptionList<Value extends string>({
  options,
  selected,
  getLabel,
  onSelect,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup">
      {options.map((option) => (
        <RadioRow key={option} isSelected={option === selected} onPress={() => onSelect(option)}>
          <Text>{getLabel(option)}</Text>
        </RadioRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingLeft: SPACE.lg },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
