import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { strings } from '../i18n/en';
import { createThemedStyles, useTheme } from '../styles/theme';
import { inputTypography, maxFontScales } from '../styles/typography';
import { countCharacters } from '../utils/text';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shows a counter. Unlike maxLength, it never truncates typed or pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value?.trim() ?? '');

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
          >
            {strings.common.characterCount(characterCount, characterLimit)}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={maxFontScales.body}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  field: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    ...inputTypography,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.brand, outlineColor: colors.brand, outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
