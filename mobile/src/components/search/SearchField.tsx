import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { QUERY_MAX_CHARS } from '../../search/query';
import { RADIUS, SPACE, TOUCH_TARGET_PX } from '../../theme/tokens';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { IconButton } from '../IconButton';

interface SearchFieldProps {
  value: string;
  onChange: (text: string) => void;
  inputRef: RefObject<TextInput | null>;
}

export function SearchField({ value, onChange, inputRef }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);

  function clear(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.pill, isFocused && styles.focused]}>
      <Search aria-hidden size={18} color={palette.muted} />
      <TextInput
        ref={inputRef}
        testID="search-field"
        role="searchbox"
        aria-label={t('search.title')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={QUERY_MAX_CHARS}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          testID="search-clear"
          icon={X}
          label={t('search.clear')}
          tone="secondary"
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginRight: SPACE.md,
    marginVertical: SPACE.xs,
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.page,
  },
  // The pill shows the focus in the field's place.
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_PX,
    padding: 0,
    color: palette.text,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { borderRadius: RADIUS.pill },
}));
