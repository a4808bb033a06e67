import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { FeedbackHost } from './FeedbackHost';
import { Overlay, OverlayPanel } from './Overlay';

interface SheetProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** It hosts its children's dialogs and toasts, because iOS shows a second modal only from inside the first. */
export function Sheet({ title, visible, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Overlay title={title} visible={visible} onClose={onClose}>
      <FeedbackHost>
        <OverlayPanel title={title} onClose={onClose}>
          {children}
          <Button testID="close-sheet" variant="secondary" label={t('common.close')} onPress={onClose} />
        </OverlayPanel>
      </FeedbackHost>
    </Overlay>
  );
}
