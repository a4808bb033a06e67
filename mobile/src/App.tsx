import './i18n';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { AccountGate } from './components/AccountGate';
import { CrashBoundary } from './components/CrashBoundary';
import { FeedbackHost } from './components/FeedbackHost';
import { useChosenServer } from './hooks/useSignIn';
import { AppNavigator, SignedOutNavigator } from './navigation/AppNavigator';
import { host } from './platform/host';
import { createAppStore } from './store/createAppStore';
import { useAppSelector } from './store/hooks';
import type { LibraryHolder } from './store/libraryQueries';

export function App(): ReactElement {
  const [{ store, persistor, holder }] = useState(createAppStore);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <CrashBoundary>
          <Provider store={store}>
            <PersistGate persistor={persistor}>
              <FeedbackHost>
                <CurrentScreens holder={holder} />
              </FeedbackHost>
            </PersistGate>
          </Provider>
        </CrashBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function CurrentScreens({ holder }: { holder: LibraryHolder }): ReactElement {
  const serverUrl = useChosenServer();
  const user = useAppSelector(({ account }) => (account.signedIn ? account.user : null));
  if (!user || !serverUrl || host.resetToken) return <SignedOutNavigator />;
  return (
    <AccountGate serverUrl={serverUrl} user={user} holder={holder}>
      <AppNavigator />
    </AccountGate>
  );
}
