import { DELETED_FILE_KEPT_DAYS } from '@class-notes/shared/limits';
import Clock from 'lucide-react-native/icons/clock';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ProgressBar } from '../components/ProgressBar';
import type { AttachmentOnDevice } from '../db/attachments';
import { useStoredPdf } from '../hooks/useStoredPdf';
import { formatSize } from '../i18n/format';
import { useAppSelector } from '../store/hooks';
import { absenceOf } from './cardState';
import { PasswordPrompt } from './PasswordPrompt';
import { PdfReader, type ReaderContext } from './PdfReader';
import type { SurfaceFailure } from './surface.types';

const PROBLEM_ICONS = {
  damaged: FileX,
  viewer: CloudOff,
  offline: CloudOff,
  waitingForUpload: CloudUpload,
  expired: Clock,
};

function Problem({
  kind,
  onRetry,
}: {
  kind: keyof typeof PROBLEM_ICONS;
  onRetry?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={PROBLEM_ICONS[kind]}
      title={t(`pdfProblems.${kind}`)}
      hint={t(`pdfProblems.${kind}Hint`, { days: DELETED_FILE_KEPT_DAYS })}
    >
      {onRetry && <Button label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

function Download({ pdf }: { pdf: AttachmentOnDevice }): ReactElement {
  const { t } = useTranslation();
  const fraction = useAppSelector((state) => state.sync.transfers[pdf.id] ?? 0);
  return (
    <EmptyState icon={CloudDownload} title={t('pdfState.downloading')} hint={formatSize(pdf.sizeBytes)}>
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label={t('pdfState.downloading')} />
      </View>
    </EmptyState>
  );
}

/** Shows the pages, or whatever stands between the user and them. */
export function PdfOpener(context: ReaderContext & { pdf: AttachmentOnDevice }): ReactElement | null {
  const { pdf } = context;
  const { t } = useTranslation();
  const { file, error, retry } = useStoredPdf(pdf);
  const reachable = useAppSelector((state) => state.sync.status.reachable);
  const [password, setPassword] = useState('');
  const [failure, setFailure] = useState<SurfaceFailure | null>(null);

  if (failure === 'password') {
    const tryPassword = (typed: string): void => {
      setPassword(typed);
      setFailure(null);
    };
    return <PasswordPrompt wasWrong={password !== ''} onSubmit={tryPassword} />;
  }
  if (failure)
    return <Problem kind={failure} onRetry={failure === 'viewer' ? () => setFailure(null) : undefined} />;
  if (file) return <PdfReader {...context} {...file} password={password} onFailure={setFailure} />;

  const absence = absenceOf(pdf);
  const isHeld = pdf.uploadState !== null;
  if (absence) return <Problem kind={absence} />;
  if (!error) return isHeld ? null : <Download pdf={pdf} />;
  if (!isHeld && !reachable) return <Problem kind="offline" onRetry={retry} />;
  return (
    <EmptyState icon={FileX} title={t(isHeld ? 'common.loadFailed' : 'pdfProblems.download')} hint={error}>
      <Button label={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ progress: { width: '100%', maxWidth: 240 } });
