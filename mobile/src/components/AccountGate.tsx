import type { AccountUser } from '@class-notes/shared/accounts';
import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountOpening } from '../hooks/useAccountOpening';
import { OpenAccountContext } from '../hooks/useLibrary';
import { host } from '../platform/host';
import type { LibraryHolder } from '../store/libraryQueries';
import { AccountTasks } from './AccountTasks';
import { Button } from './Button';
import { CrashBoundary } from './CrashBoundary';
import { EmptyState } from './EmptyState';
import { FullPage } from './FullPage';

interface AccountGateProps {
  serverUrl: string;
  user: AccountUser;
  holder: LibraryHolder;
  children: ReactNode;
}

/** Shows its children once the account's library is open. */
export function AccountGate({ serverUrl, user, holder, children }: AccountGateProps): ReactElement {
  const { t } = useTranslation();
  const opening = useAccountOpening(serverUrl, user, holder);

  if (opening.step === 'open') {
    return (
      <OpenAccountContext value={opening.account}>
        <AccountTasks />
        {/* Inside the account, so that an editor that goes down with a screen can still save. */}
        <CrashBoundary>{children}</CrashBoundary>
      </OpenAccountContext>
    );
  }
  return (
    <FullPage>
      {opening.step === 'elsewhere' && (
        <EmptyState
          headingLevel={1}
          icon={AppWindow}
          title={t('app.openElsewhere')}
          hint={t('app.openElsewhereHint')}
        />
      )}
      {opening.step === 'failed' && (
        <EmptyState headingLevel={1} icon={CircleAlert} title={t('app.openFailed')} hint={opening.message}>
          <Button label={t('common.retry')} onPress={() => host.restart()} />
        </EmptyState>
      )}
    </FullPage>
  );
}
