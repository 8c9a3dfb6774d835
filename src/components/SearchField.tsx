import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { strings } from '../i18n/en';
import { createThemedStyles, useTheme } from '../styles/theme';
import { inputTypography, maxFontScales } from '../styles/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text after typing pauses, so keystrokes re-render this field only. */
  onSearch: (query: string) => void;
  /** Replaces the text when it changes to a value that the field did not report itself. */
  query?: string;
}

export function SearchField({ placeholder, onSearch, query = '' }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [text, setText] = useState(query);
  const reportedQuery = useRef(query);
  const debounceTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (query === reportedQuery.current) return;
    clearTimeout(debounceTimeout.current);
    reportedQuery.current = query;
    setText(query);
  }, [query]);

  useEffect(() => () => clearTimeout(debounceTimeout.current), []);

  function reportQuery(value: string) {
    clearTimeout(debounceTimeout.current);
    reportedQuery.current = value.trim();
    onSearch(reportedQuery.current);
  }

  function changeText(value: string) {
    setText(value);
    clearTimeout(debounceTimeout.current);
    debounceTimeout.current = setTimeout(() => reportQuery(value), DEBOUNCE_MS);
  }

  function clearText() {
    setText('');
    reportQuery('');
  }

  return (
    <View style={styles.field}>
      <Icon name="search" size={19} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => reportQuery(text)}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={maxFontScales.header}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={strings.common.clearSearch}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    ...inputTypography,
  },
}));
