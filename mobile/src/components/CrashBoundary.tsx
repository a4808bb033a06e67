import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { host } from '../platform/host';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FullPage } from './FullPage';

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <FullPage>
        <EmptyState
          headingLevel={1}
          icon={CircleAlert}
          title={i18n.t('app.crashed')}
          hint={i18n.t('app.crashedHint')}
        >
          <Button label={i18n.t('app.restart')} onPress={() => host.restart()} />
        </EmptyState>
      </FullPage>
    );
  }
}
