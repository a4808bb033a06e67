import Search from 'lucide-react-native/icons/search';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { AppText } from '../components/AppText';
import { EmptyState } from '../components/EmptyState';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { NothingFound } from '../components/search/NothingFound';
import type { ResultActions } from '../components/search/ResultCard';
import { ResultList } from '../components/search/ResultList';
import { SearchField } from '../components/search/SearchField';
import { SubjectFilter } from '../components/search/SubjectFilter';
import { useSubjects } from '../hooks/useRecords';
import { useSearch } from '../hooks/useSearch';
import type { RouteProps } from '../navigation/routes';
import { useArrowKeys } from '../platform/arrowKeys';
import { READING_MAX_PX } from '../theme/tokens';

/** Safari refuses more than about three changes of address a second. */
const ADDRESS_DELAY_MS = 400;

/** The typed text, which the address follows after a pause, and which follows an address from elsewhere. */
function useTypedText({ navigation, route }: RouteProps<'Search'>): [string, (text: string) => void] {
  const inAddress = route.params?.q ?? '';
  const [text, setText] = useState(inAddress);
  const [seen, setSeen] = useState(inAddress);
  const [sent, setSent] = useState<string>();
  if (inAddress !== seen) {
    setSeen(inAddress);
    setSent(undefined);
    // Our own change may come back after the next keystroke, and must not undo it.
    if (inAddress !== sent) setText(inAddress);
  }

  useEffect(() => {
    if (text === inAddress) return undefined;
    const timer = setTimeout(() => {
      setSent(text);
      navigation.setParams({ q: text || undefined });
    }, ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, text, inAddress]);

  return [text, setText];
}

export function SearchScreen({ navigation, route }: RouteProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useTypedText({ navigation, route });
  const subjects = useSubjects().data;
  const chosenId = route.params?.subjectId;
  // A subject that was deleted limits nothing.
  const subjectId = !subjects || subjects.some(({ id }) => id === chosenId) ? chosenId : undefined;
  const search = useSearch(text, subjectId);
  const { paging } = search;
  const find = search.data?.text;

  const field = useRef<TextInput>(null);
  const results = useRef<View>(null);
  useArrowKeys(results, field);

  const chooseSubject = useCallback((id?: string) => navigation.setParams({ subjectId: id }), [navigation]);

  const actions = useMemo((): ResultActions => {
    function leave(): void {
      Keyboard.dismiss();
      navigation.setParams({ q: find });
    }
    return {
      showMorePages: paging.showMorePages,
      openPdf(attachmentId, page) {
        leave();
        navigation.navigate('PdfViewer', { attachmentId, page, find: page ? find : undefined });
      },
      openResult({ kind, id, note, pdfs: [pdf] }) {
        leave();
        if (kind === 'todo') return navigation.navigate('TodoForm', { todoId: id });
        const atPdf = !note && pdf && { pdf: pdf.attachmentId, page: pdf.pages[0]?.page };
        navigation.navigate('Meeting', { meetingId: id, find, ...atPdf });
      },
    };
  }, [navigation, paging, find]);

  const count = search.data?.outcome?.totalCount;
  return (
    <Screen
      testID="search-screen"
      title={t('search.title')}
      maxWidth={READING_MAX_PX}
      headerContent={<SearchField value={text} onChange={setText} inputRef={field} />}
    >
      {subjects && subjects.length > 0 && (
        <SubjectFilter subjects={subjects} selectedId={subjectId} onSelect={chooseSubject} />
      )}
      <AppText testID="search-status" role="status" aria-live="polite" style={styles.spokenOnly}>
        {count !== undefined && t('search.status', { count, query: find?.trim() })}
      </AppText>
      <View ref={results} style={styles.results}>
        <Loaded query={search}>
          {({ outcome, ...asked }) =>
            !outcome ? (
              <EmptyState icon={Search} title={t('search.promptTitle')} hint={t('search.promptHint')} />
            ) : outcome.totalCount === 0 ? (
              <NothingFound text={asked.text} outcome={outcome} onSearchAll={() => chooseSubject()} />
            ) : (
              <ResultList
                outcome={outcome}
                question={`${asked.subjectId} ${asked.text}`}
                actions={actions}
                onEndReached={paging.showMoreResults}
              />
            )
          }
        </Loaded>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
