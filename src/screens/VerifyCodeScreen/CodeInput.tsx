import { useState } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldMessage } from '../../components/FieldMessage';
import { strings } from '../../i18n/en';
import { useStyles } from './styles';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  error: string | undefined;
}

/** A whole code that is pasted or autofilled after `previousCode` replaces it. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (appendedDigits.length >= CODE_LENGTH ? appendedDigits : digits).slice(0, CODE_LENGTH);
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
          accessibilityHint={error}
          value={code}
          // maxLength would cut a pasted "123 456" before its space is removed.
          onChangeText={(text) => onChange(parseCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
          // caretHidden would also disable the paste menu on Android.
          selectionColor="transparent"
          style={styles.hiddenInput}
        />
      </View>
      <FieldMessage error={error} hint={strings.auth.code.validity} />
    </View>
  );
}
