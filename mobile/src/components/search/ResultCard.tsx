import FileText from 'lucide-react-native/icons/file-text';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../i18n/format';
import type { PdfMatch, SearchResult } from '../../search/results';
import { SPACE, TOUCH_TARGET_PX } from '../../theme/tokens';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { HighlightedText } from '../HighlightedText';
import { Touchable } from '../Touchable';

export interface ResultActions {
  openResult(result: SearchResult): void;
  openPdf(attachmentId: string, page: number | undefined): void;
  showMorePages(attachmentId: string, shownCount: number): void;
}

function PdfMatches({ pdf, actions }: { pdf: PdfMatch; actions: ResultActions }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { attachmentId, pages, matchingPageCount } = pdf;
  const remaining = matchingPageCount - pages.length;
  return (
    <View testID="search-pdf" style={styles.pdf}>
      <Touchable
        role="link"
        testID="search-pdf-name"
        style={[styles.row, styles.line]}
        onPress={() => actions.openPdf(attachmentId, pages[0]?.page)}
      >
        <FileText aria-hidden size={18} color={palette.secondary} />
        <HighlightedText runs={pdf.fileName} variant="label" style={styles.fill} />
        {matchingPageCount > 1 && (
          <AppText variant="caption" tone="secondary">
            {t('search.pageCount', { count: matchingPageCount })}
          </AppText>
        )}
      </Touchable>
      {pages.map(({ page, snippet }, index) => (
        <Touchable
          key={index}
          role="link"
          testID="search-page"
          style={[styles.row, styles.page]}
          onPress={() => actions.openPdf(attachmentId, page)}
        >
          <AppText variant="label" tone="accent" style={styles.pageNumber}>
            {t('search.page', { page })}
          </AppText>
          <HighlightedText
            runs={snippet}
            variant="small"
            tone="secondary"
            numberOfLines={2}
            style={styles.fill}
          />
        </Touchable>
      ))}
      {remaining > 0 && (
        <Touchable
          testID="search-more-pages"
          style={[styles.row, styles.line]}
          onPress={() => actions.showMorePages(attachmentId, pages.length)}
        >
          <AppText variant="label" tone="accent">
            {t('search.morePages', { remaining })}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

interface ResultCardProps {
  result: SearchResult;
  color: string;
  actions: ResultActions;
}

/** A meeting with its matches beneath, or a to-do. */
export const ResultCard = memo(function ResultCard({
  result,
  color,
  actions,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const day = result.date && formatDay(result.date);
  const ofTodo = result.isDone ? t('search.todoDone') : day ? t('search.todoDue', { day }) : t('search.todo');
  const details = [result.kind === 'todo' ? ofTodo : day, result.isScattered && t('search.scattered')];
  return (
    <Card flush stripe={color} testID="search-result" style={styles.card}>
      <Touchable
        role="link"
        testID="search-result-open"
        style={[styles.row, styles.head]}
        onPress={() => actions.openResult(result)}
      >
        <HighlightedText testID="search-result-title" runs={result.title} variant="strong" />
        <AppText variant="caption" tone="secondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
        {result.note && (
          <HighlightedText
            testID="search-note"
            runs={result.note}
            variant="small"
            tone="secondary"
            numberOfLines={3}
            style={styles.note}
          />
        )}
      </Touchable>
      {result.pdfs.map((pdf, index) => (
        <PdfMatches key={index} pdf={pdf} actions={actions} />
      ))}
    </Card>
  );
});

const useStyles = themedStyles((palette) => ({
  card: { marginBottom: SPACE.md },
  // The card clips whatever lies outside a row, so the focus ring is drawn inside.
  row: {
    minHeight: TOUCH_TARGET_PX,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    outlineOffset: -2,
  },
  head: { paddingVertical: SPACE.md },
  note: { marginTop: SPACE.sm },
  pdf: { paddingBottom: SPACE.xs, borderTopWidth: 1, borderTopColor: palette.border },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  page: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: 6 },
  pageNumber: { minWidth: 68, fontVariant: ['tabular-nums'] },
  fill: { flex: 1, minWidth: 0 },
}));
