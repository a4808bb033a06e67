import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LINES_PER_SCREEN, type SearchOutcome, type SearchResult } from '../../search/results';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { ResultCard, type ResultActions } from './ResultCard';

interface ResultListProps {
  outcome: SearchOutcome;
  /** The list goes back to its top when this changes. */
  question: string;
  actions: ResultActions;
  onEndReached: () => void;
}

export const ResultList = memo(function ResultList({
  outcome,
  question,
  actions,
  onEndReached,
}: ResultListProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const list = useRef<FlatList<SearchResult>>(null);
  const { results, subjects, totalCount } = outcome;

  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  function renderResult({ item, index }: ListRenderItemInfo<SearchResult>): ReactElement {
    const subject = subjects.find(({ id }) => id === item.subjectId)!;
    return (
      <>
        {results[index - 1]?.subjectId !== subject.id && (
          <View testID="search-subject" style={styles.subject}>
            <ColorDot color={subject.color} />
            <AppText variant="section" tone="secondary" headingLevel={2} style={styles.subjectName}>
              {subject.name}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {t('search.resultCount', { count: subject.resultCount })}
            </AppText>
          </View>
        )}
        <ResultCard result={item} color={subject.color} actions={actions} />
      </>
    );
  }

  return (
    <FlatList
      ref={list}
      testID="search-results"
      data={results}
      renderItem={renderResult}
      initialNumToRender={LINES_PER_SCREEN}
      onEndReached={results.length < totalCount ? onEndReached : undefined}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom: SPACE.lg + insets.bottom }]}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg },
  subject: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  subjectName: { flex: 1 },
});
