import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './text';
import { RADIUS, SPACE, TOUCH_TARGET, useColors } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onSubmitEditing'> {
  label: string;
  onSubmitEditing?: () => unknown;
  /** Shows the label as a placeholder, for a search or chat box. */
  isCompact?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A button beside the field, which leaves more room above the keyboard than one below it. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The input reaches this far under its label, so that a tap on the label focuses it. */
const LABEL_OVERLAP = 22;
/** An input does not wrap, and a larger scale would hide part of a phone number. */
const MAX_INPUT_FONT_SCALE = 1.5;

export function TextField({
  label,
  isCompact,
  hint,
  error,
  leading,
  trailing,
  action,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? 'brand' : undefined;
  const accentColor = error ? 'danger' : focusColor;

  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <View
          style={[
            styles.box,
            { backgroundColor: colors.surfaceMuted, borderColor: colors[accentColor ?? 'divider'] },
          ]}
        >
          {leading && <View style={styles.leading}>{leading}</View>}
          <View style={styles.inputColumn}>
            {!isCompact && (
              <Text
                aria-hidden
                variant="caption"
                color={accentColor ?? 'textMuted'}
                style={styles.label}
              >
                {label}
              </Text>
            )}
            <TextInput
              aria-label={label}
              autoComplete="off"
              maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
              autoCorrect={false}
              placeholder={isCompact ? label : undefined}
              placeholderTextColor={colors.textMuted}
              cursorColor={colors.brand}
              onFocus={() => setIsFocused(true)}
              onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
              }}
              style={[
                styles.input,
                isCompact ? styles.compactInput : styles.labelledInput,
                { color: colors.text },
              ]}
              {...inputProps}
            />
          </View>
          {trailing}
        </View>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  if (!error && !hint) return null;
  return (
    <View role={error ? 'alert' : undefined} aria-live="polite">
      <Text variant="small" color={error ? 'danger' : 'textMuted'} style={styles.message}>
        {error ?? hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  action: { minWidth: '48%' },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.field,
  },
  leading: { paddingLeft: SPACE.md },
  inputColumn: { flex: 1 },
  label: {
    paddingTop: 5,
    paddingHorizontal: SPACE.md,
    marginBottom: -LABEL_OVERLAP,
    pointerEvents: 'none',
  },
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  labelledInput: {
    paddingTop: LABEL_OVERLAP,
    paddingBottom: 5,
    fontSize: 20,
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
  },
  compactInput: { maxHeight: 132, paddingVertical: SPACE.md, fontSize: 16 },
  message: { paddingHorizontal: SPACE.xs },
});
