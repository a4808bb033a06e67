import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePdfsAwaitingText } from '../../hooks/useSearch';
import type { SearchOutcome } from '../../search/results';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface NothingFoundProps {
  text: string;
  outcome: SearchOutcome;
  onSearchAll: () => void;
}

export function NothingFound({ text, outcome, onSearchAll }: NothingFoundProps): ReactElement {
  const { t } = useTranslation();
  const awaitingText = usePdfsAwaitingText().data;
  const elsewhere = outcome.subjects.reduce((sum, { resultCount }) => sum + resultCount, 0);
  const hint = elsewhere
    ? t('search.nothingInSubject', { count: elsewhere })
    : awaitingText
      ? t('search.awaitingText', { count: awaitingText })
      : t('search.nothingHint');
  return (
    <EmptyState icon={SearchX} title={t('search.nothing', { query: text.trim() })} hint={hint}>
      {elsewhere > 0 && (
        <Button testID="search-all-subjects" label={t('search.searchAll')} onPress={onSearchAll} />
      )}
    </EmptyState>
  );
}
