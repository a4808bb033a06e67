import CircleAlert from 'lucide-react-native/icons/circle-exclamation-point';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../hooks/createQueryHook';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeletons } from './Skeletons';

interface LoadedProps<Data> {
  query: QueryState<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's loading, failed and not-found states, and otherwise its data. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data === null)
    return <EmptyState icon={SearchX} title={t('common.gone')} hint={t('common.goneHint')} />;
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeletons />;
  return (
    <EmptyState icon={CircleAlert} title={t('common.loadFailed')} hint={query.error}>
      <Button label={t('common.retry')} onPress={query.reload} />
    </EmptyState>
  );
}
