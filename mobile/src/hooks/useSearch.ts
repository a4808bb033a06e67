import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { describeError } from '../i18n/describeError';
import { createLiveSearch, type LiveSearch, type SearchAnswer } from '../search/liveSearch';
import { countPdfsAwaitingText } from '../search/sources';
import { createQueryHook, type QueryState } from './createQueryHook';
import { useLibrary } from './useLibrary';

export type SearchPaging = Pick<LiveSearch, 'showMoreResults' | 'showMorePages'>;

export const usePdfsAwaitingText = createQueryHook('pdfsAwaitingText', ['Attachment'], countPdfsAwaitingText);

/** The latest answer, which stays until the next one is ready. A covered screen searches nothing. */
export function useSearch(
  text: string,
  subjectId: string | undefined,
): QueryState<SearchAnswer> & { paging: SearchPaging } {
  const library = useLibrary();
  const [state, setState] = useState<{ data?: SearchAnswer; error?: string }>({});
  const search = useMemo(
    () =>
      createLiveSearch(library, {
        onAnswer: (data) => setState({ data }),
        onError: (error) => setState({ error: describeError(error) }),
      }),
    [library],
  );
  // Before the paint, so that the database works while the typed letter is drawn.
  useLayoutEffect(() => search.ask(text, subjectId), [search, text, subjectId]);
  useFocusEffect(useCallback(() => search.watch(), [search]));
  return { data: state.data, error: state.error, reload: () => search.refresh(), paging: search };
}
