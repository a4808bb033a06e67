import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { AppText } from '../components/AppText';
import { useInputStyles } from '../components/Field';
import { HighlightedText } from '../components/HighlightedText';
import { IconButton } from '../components/IconButton';
import type { FindRequest, PdfFind } from '../hooks/usePdfFind';
import { QUERY_MAX_CHARS } from '../search/query';
import { READING_MAX_PX, RADIUS, SPACE } from '../theme/tokens';
import { themedStyles, usePalette } from '../theme/usePalette';
import { lineOf, type PdfMatch } from './find';

interface FindBarProps {
  inputRef: Ref<TextInput>;
  request: FindRequest;
  find: PdfFind;
  /** Why this PDF cannot be searched, if it cannot. */
  obstacle: string | null;
  /** A match whose line is shown here, because the page cannot show it. */
  quoted: PdfMatch | null;
  onType: (typed: string) => void;
  onClose: () => void;
}

export function FindBar({
  inputRef,
  request,
  find,
  obstacle,
  quoted,
  onType,
  onClose,
}: FindBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const total = find.found?.matches.length ?? 0;

  function status(): string {
    if (total > 0) return t('pdfFind.count', { number: find.index + 1, total });
    if (find.isSearching && request.typed.trim().length > 1) return t('pdfFind.searching');
    return find.found ? t('pdfFind.none') : '';
  }

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <TextInput
          ref={inputRef}
          testID="pdf-find-input"
          aria-label={t('pdfFind.open')}
          placeholder={t('pdfFind.open')}
          placeholderTextColor={palette.muted}
          value={request.typed}
          onChangeText={onType}
          // After Search the page matters, and a keyboard would cover it.
          autoFocus={!request.isFromSearch}
          selectTextOnFocus={Platform.OS === 'web'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={QUERY_MAX_CHARS}
          style={[inputStyles.input, styles.input]}
        />
        <AppText
          testID="pdf-find-count"
          role="status"
          aria-live="polite"
          variant="small"
          tone="secondary"
          style={styles.count}
        >
          {status()}
        </AppText>
        <IconButton
          testID="pdf-find-previous"
          icon={ChevronUp}
          label={t('pdfFind.previous')}
          disabled={total === 0}
          onPress={() => find.step(-1)}
        />
        <IconButton
          testID="pdf-find-next"
          icon={ChevronDown}
          label={t('pdfFind.next')}
          disabled={total === 0}
          onPress={() => find.step(1)}
        />
        <IconButton testID="pdf-find-close" icon={X} label={t('pdfFind.close')} onPress={onClose} />
      </View>
      {obstacle && (
        <AppText variant="small" tone="secondary" style={styles.line}>
          {obstacle}
        </AppText>
      )}
      {quoted && (
        <View testID="pdf-find-line" style={styles.line}>
          <AppText variant="section" tone="secondary">
            {t('pdfFind.onPage', { page: quoted.onPage.page })}
          </AppText>
          <HighlightedText variant="small" numberOfLines={2} runs={lineOf(quoted)} />
        </View>
      )}
    </View>
  );
}

const column = { width: '100%', maxWidth: READING_MAX_PX, alignSelf: 'center' } as const;

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderBottomColor: palette.border },
  row: { ...column, flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingLeft: SPACE.md },
  input: { flex: 1, minWidth: 0, borderRadius: RADIUS.pill, paddingHorizontal: SPACE.lg },
  count: { paddingHorizontal: SPACE.sm, fontVariant: ['tabular-nums'] },
  line: { ...column, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
}));
