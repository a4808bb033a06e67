import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShortcut } from '../hooks/useShortcut';
import { host } from '../platform/host';
import { AllTodosScreen } from '../screens/AllTodosScreen';
import { MeetingFormScreen } from '../screens/MeetingFormScreen';
import { MeetingScreen } from '../screens/MeetingScreen';
import { PdfViewerScreen } from '../screens/PdfViewerScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SubjectFormScreen } from '../screens/SubjectFormScreen';
import { SubjectScreen } from '../screens/SubjectScreen';
import { SubjectsScreen } from '../screens/SubjectsScreen';
import { TodoFormScreen } from '../screens/TodoFormScreen';
import { DARK_PALETTE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { useReducedMotion } from '../theme/useReducedMotion';
import { ROUTE_PATHS, type Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

/** `home` stays under whatever screen a URL opens, so that Back always leads somewhere. */
function ScreenStack({ home, children }: { home: keyof Routes; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const container = useNavigationContainerRef<Routes>();
  const base = palette === DARK_PALETTE ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  const appName = t('common.appName');

  useShortcut(
    '/',
    () => container.navigate('Search', undefined, { pop: true, merge: true }),
    home === 'Subjects',
  );

  return (
    <NavigationContainer
      ref={container}
      theme={{ ...base, colors: { ...base.colors, background: palette.page, primary: palette.accent } }}
      linking={{ prefixes: ['classnotes://'], config: { initialRouteName: home, screens: ROUTE_PATHS } }}
      documentTitle={{ formatter: (options) => [options?.title, appName].filter(Boolean).join(' · ') }}
    >
      <Stack.Navigator initialRouteName={home} screenOptions={{ headerShown: false, animation }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function SignedOutNavigator(): ReactElement {
  return host.resetToken ? (
    <ScreenStack home="ResetPassword">
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </ScreenStack>
  ) : (
    <ScreenStack home="SignIn">
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </ScreenStack>
  );
}

export function AppNavigator(): ReactElement {
  return (
    <ScreenStack home="Subjects">
      <Stack.Screen name="Subjects" component={SubjectsScreen} />
      <Stack.Screen name="SubjectForm" component={SubjectFormScreen} />

      <Stack.Screen name="Subject" component={SubjectScreen} />

      <Stack.Screen name="MeetingForm" component={MeetingFormScreen} />

      <Stack.Screen name="Meeting" component={MeetingScreen} />
      <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="AllTodos" component={AllTodosScreen} />
      <Stack.Screen name="TodoForm" component={TodoFormScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </ScreenStack>
  );
}
