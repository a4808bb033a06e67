import type { AudioMark } from '@class-notes/shared/records';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RecorderBar } from '../audio/RecorderBar';
import { useFeedback } from '../hooks/useFeedback';
import type { MeetingRecorder } from '../hooks/useRecorder';
import { useAttachment } from '../hooks/useRecords';
import type { RouteProps } from '../navigation/routes';
import { pageLinkHtml } from '../pdf/pageLink';
import { PdfPane } from '../pdf/PdfPane';
import { useIsWide } from '../theme/useIsWide';
import { themedStyles } from '../theme/usePalette';
import { NoteBars } from './NoteBars';
import { NoteBody } from './NoteBody';
import type { NoteController } from './noteController';
import { SaveFailure } from './SaveFailure';
import { useNoteStatus } from './useNoteController';

const SIDE_BY_SIDE_FROM_PX = 1000;

interface NoteWorkspaceProps extends RouteProps<'Meeting'> {
  note: NoteController;
  recorder: MeetingRecorder;
  onPlay: (mark: AudioMark | undefined) => void;
}

/** The note with its bars, and a PDF beside it where there is room. */
export function NoteWorkspace({
  note,
  recorder,
  onPlay,
  route,
  navigation,
}: NoteWorkspaceProps): ReactElement {
  const { meetingId, find, pdf: pdfId, page } = route.params;
  const styles = useStyles();
  const { attempt } = useFeedback();
  const isWide = useIsWide();
  const hasRoom = useWindowDimensions().width >= SIDE_BY_SIDE_FROM_PX;
  const pdf = useAttachment(hasRoom ? (pdfId ?? null) : null).data;
  const movedTo = useNoteStatus(note, (status) => status.movedTo);
  const [jumps, setJumps] = useState(0);

  useEffect(
    () => navigation.addListener('blur', () => attempt(() => note.save())),
    [navigation, note, attempt],
  );
  useEffect(() => {
    if (movedTo) navigation.setParams({ meetingId: movedTo });
  }, [navigation, movedTo]);

  function openPdf(attachmentId: string, atPage?: number): void {
    if (!hasRoom) return navigation.navigate('PdfViewer', { attachmentId, page: atPage });
    navigation.setParams({ pdf: attachmentId, page: atPage, find: undefined });
    setJumps(jumps + 1);
  }

  const bars = <NoteBars note={note} meetingId={meetingId} recorder={recorder} />;
  return (
    <View style={styles.row}>
      <View style={styles.note}>
        {isWide && bars}
        <RecorderBar meetingId={meetingId} />
        <SaveFailure note={note} />
        <NoteBody
          note={note}
          meetingId={meetingId}
          find={find}
          foundIn={pdfId}
          onOpenPdf={openPdf}
          onPlay={onPlay}
        />
        {!isWide && bars}
      </View>
      {pdf && !pdf.deleted && (
        <View style={styles.pdf}>
          <PdfPane
            attachmentId={pdf.id}
            page={page}
            find={find}
            jumpKey={jumps}
            // Once the reader has moved on, a reload should open where they are.
            onPage={(reached) =>
              page !== undefined && reached !== page && navigation.setParams({ page: undefined })
            }
            onAddToNote={(reference) => {
              attempt(() => note.insert(pageLinkHtml(pdf, reference)));
              note.send({ type: 'focus' });
            }}
            onClose={() => navigation.setParams({ pdf: undefined, page: undefined, find: undefined })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flex: 1, flexDirection: 'row' },
  note: { flex: 1, backgroundColor: palette.card },
  pdf: { flex: 1, borderLeftWidth: 1, borderLeftColor: palette.border },
}));
