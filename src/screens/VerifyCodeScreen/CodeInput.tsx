import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  error: string | undefined;
}

/** One invisible input lies over the boxes, so paste, autofill and backspace work as in any field. */
export function CodeInput({ code, onChange, error }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <View style={styles.codeField}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                Boolean(error) && styles.invalidBox,
              ]}
            >
              <AppText variant="title">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={strings.auth.code.label}
          value={code}
          // maxLength would cut a pasted "123 456" before its space is removed.
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          selectionColor="transparent"
          style={styles.hiddenInput}
        />
      </View>
      <AppText
        role={error ? 'alert' : undefined}
        aria-live="polite"
        variant="secondary"
        color={error ? 'danger' : 'textSecondary'}
      >
        {error ?? strings.auth.code.validity}
      </AppText>
    </View>
  );
}
