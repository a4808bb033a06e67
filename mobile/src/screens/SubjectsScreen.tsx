import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { CardGrid } from '../components/CardGrid';
import { EmptyState } from '../components/EmptyState';
import { Fact, FactRow } from '../components/Facts';
import { FloatingButton } from '../components/FloatingButton';
import { IconButton } from '../components/IconButton';
import { Loaded } from '../components/Loaded';
import { MenuCard } from '../components/MenuCard';
import { Screen } from '../components/Screen';
import { SearchButton } from '../components/SearchButton';
import { UpdateOffer } from '../components/UpdateOffer';
import type { SubjectSummary } from '../db/subjects';
import { useSubjects } from '../hooks/useRecords';
import { useSubjectMenu } from '../hooks/useSubjectMenu';
import type { RouteProps } from '../navigation/routes';

export function SubjectsScreen({ navigation }: RouteProps<'Subjects'>): ReactElement {
  const { t } = useTranslation();
  const subjects = useSubjects();
  const openSubjectMenu = useSubjectMenu();
  const addSubject = (): void => navigation.navigate('SubjectForm');

  const renderCard = (subject: SubjectSummary): ReactElement => (
    <MenuCard
      testID="subject-card"
      title={subject.name}
      stripe={subject.color}
      onOpen={() => navigation.navigate('Subject', { subjectId: subject.id })}
      onMenu={() => openSubjectMenu(subject)}
    >
      {subject.detail && (
        <AppText variant="small" tone="secondary" numberOfLines={1}>
          {subject.detail}
        </AppText>
      )}
      <FactRow>
        <Fact icon={CalendarDays} text={t('subjects.meetingCount', { count: subject.meetingCount })} />
        <Fact icon={ListChecks} text={t('subjects.openTodoCount', { count: subject.openTodoCount })} />
      </FactRow>
    </MenuCard>
  );

  const actions = (
    <>
      <SearchButton />
      <IconButton
        testID="open-all-todos"
        icon={ListChecks}
        label={t('subjects.allTodos')}
        onPress={() => navigation.navigate('AllTodos')}
      />
      <IconButton
        testID="open-settings"
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen isRoot testID="subjects-screen" title={t('subjects.title')} actions={actions}>
      <UpdateOffer />
      <Loaded query={subjects}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon={LibraryBig} title={t('subjects.empty')} hint={t('subjects.emptyHint')}>
              <Button testID="add-subject" icon={Plus} label={t('subjects.create')} onPress={addSubject} />
            </EmptyState>
          ) : (
            <>
              <CardGrid items={items} renderCard={renderCard} />
              <FloatingButton testID="add-subject" label={t('subjects.add')} onPress={addSubject} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
