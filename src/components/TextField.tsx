import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, radius, sizes, spacing, typography, useTheme } from '../theme';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves `label` to screen readers, for a field whose purpose is evident. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint` and is announced. */
  error?: string;
  /** Shown under the field, opposite the hint. */
  counter?: string;
  /** Shown inside the field, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  counter,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const helpText = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={helpText}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textMuted}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {helpText || counter ? (
        <View style={styles.footer}>
          <Text variant="caption" color={error ? 'error' : 'textMuted'} style={styles.helpText}>
            {helpText}
          </Text>
          <Text variant="caption" color="textMuted" isTabular>
            {counter}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  footer: { flexDirection: 'row', gap: spacing.md },
  helpText: { flex: 1 },
}));
