import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { Loaded } from '../components/Loaded';
import { ProgressBar } from '../components/ProgressBar';
import { Screen } from '../components/Screen';
import { SearchButton } from '../components/SearchButton';
import { TabBar } from '../components/TabBar';
import { useSubject } from '../hooks/useRecords';
import { useShortcut } from '../hooks/useShortcut';
import { useSubjectDownload } from '../hooks/useSubjectDownload';
import { useSubjectMenu } from '../hooks/useSubjectMenu';
import type { RouteProps, SubjectTabs } from '../navigation/routes';
import { useIsWide } from '../theme/useIsWide';
import { SubjectMeetingsTab } from './SubjectMeetingsTab';
import { SubjectTodosTab } from './SubjectTodosTab';

const Tabs = createBottomTabNavigator<SubjectTabs>();

export function SubjectScreen({ route, navigation }: RouteProps<'Subject'>): ReactElement {
  const { t } = useTranslation();
  const { subjectId } = route.params;
  const query = useSubject(subjectId);
  const subject = query.data;
  const isWide = useIsWide();
  const openSubjectMenu = useSubjectMenu(() => navigation.goBack());
  const { download, fraction } = useSubjectDownload(subjectId);
  const title = subject?.name ?? t('common.appName');

  useShortcut(
    'n',
    () => navigation.navigate('MeetingForm', { subjectId }),
    useIsFocused() && Boolean(subject),
  );

  const actions = subject && (
    <>
      <SearchButton />
      <IconButton
        testID="subject-menu"
        icon={EllipsisVertical}
        label={t('common.menuFor', { name: subject.name })}
        onPress={() =>
          openSubjectMenu(subject, [{ label: t('pdfOffline.download'), icon: Download, onPress: download }])
        }
      />
    </>
  );

  return (
    <Screen testID="subject-screen" title={title} subtitle={subject?.detail ?? undefined} actions={actions}>
      {fraction !== null && <ProgressBar fraction={fraction} label={t('pdfOffline.progress')} />}
      <Loaded query={query}>
        {() => (
          <Tabs.Navigator
            backBehavior="none"
            tabBar={(props) => <TabBar {...props} />}
            screenOptions={{ title, headerShown: false, tabBarPosition: isWide ? 'top' : 'bottom' }}
          >
            <Tabs.Screen
              name="Meetings"
              options={{
                tabBarAccessibilityLabel: t('subjects.meetingsTab'),
                tabBarButtonTestID: 'meetings-tab',
                tabBarIcon: ({ color, size }) => <CalendarDays aria-hidden color={color} size={size} />,
              }}
            >
              {() => <SubjectMeetingsTab subjectId={subjectId} />}
            </Tabs.Screen>
            <Tabs.Screen
              name="Todos"
              options={{
                tabBarAccessibilityLabel: t('subjects.todosTab'),
                tabBarButtonTestID: 'todos-tab',
                tabBarIcon: ({ color, size }) => <ListChecks aria-hidden color={color} size={size} />,
              }}
            >
              {() => <SubjectTodosTab subjectId={subjectId} />}
            </Tabs.Screen>
          </Tabs.Navigator>
        )}
      </Loaded>
    </Screen>
  );
}
