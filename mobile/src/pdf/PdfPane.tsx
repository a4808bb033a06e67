import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { usePdfActions } from '../hooks/usePdfActions';
import type { FindRequest } from '../hooks/usePdfFind';
import { useAttachment } from '../hooks/useRecords';
import { SPACE } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';
import { PdfOpener } from './PdfOpener';
import type { ReaderContext } from './PdfReader';

interface PdfPaneProps extends Pick<ReaderContext, 'onPage' | 'onAddToNote' | 'onClose'> {
  attachmentId: string;
  /** Without it, the PDF opens where it was left. */
  page?: number;
  /** Change it to go to the same `page` again. */
  jumpKey?: string | number;
  /** A query from Search, to open Find with. */
  find?: string;
  /** Otherwise it is a panel beside the note, with a header of its own. */
  isFullScreen?: boolean;
}

/** The PDF viewer. Its engine is loaded only when a PDF is first shown. */
export function PdfPane(props: PdfPaneProps): ReactElement {
  return <OnePdf key={props.attachmentId} {...props} />;
}

function OnePdf({
  attachmentId,
  page,
  jumpKey,
  find,
  isFullScreen,
  ...handlers
}: PdfPaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pane = useRef<View>(null);
  const query = useAttachment(attachmentId);
  const { sharePdf } = usePdfActions();
  const [findRequest, setFindRequest] = useState<FindRequest | null>(null);
  const [lastFind, setLastFind] = useState<string>();
  if (find !== lastFind) {
    setLastFind(find);
    if (find) setFindRequest({ typed: find, isFromSearch: true });
  }
  // A page number may come from a link that someone typed.
  const wanted = useMemo(
    () => (page && page >= 1 ? { page: Math.floor(page), jumpKey } : null),
    [page, jumpKey],
  );
  const pdf = query.data && (query.data.deleted || query.data.kind !== 'pdf' ? null : query.data);
  const title = pdf?.fileName ?? t('pdf.title');

  const actions = pdf && (
    <>
      <IconButton
        testID="pdf-find"
        icon={Search}
        label={t('pdfFind.open')}
        active={findRequest !== null}
        disabled={pdf.uploadState === null}
        onPress={() => setFindRequest(findRequest ? null : { typed: '', isFromSearch: false })}
      />
      <IconButton testID="pdf-share" icon={Share} label={t('pdf.share')} onPress={() => sharePdf(pdf)} />
    </>
  );
  const content = (
    <Loaded query={{ ...query, data: pdf }}>
      {(loaded) => (
        <PdfOpener
          {...handlers}
          pdf={loaded}
          pane={pane}
          wanted={wanted}
          findRequest={findRequest}
          onFindRequest={setFindRequest}
        />
      )}
    </Loaded>
  );

  // A click anywhere in the pane keeps the focus in it, and so its shortcuts working.
  const root = { ref: pane, testID: 'pdf-viewer', tabIndex: -1, style: styles.pane } as const;
  if (isFullScreen) {
    return (
      <View {...root}>
        <Screen title={title} actions={actions} maxWidth="100%">
          {content}
        </Screen>
      </View>
    );
  }
  return (
    <View {...root} role="region" aria-label={title}>
      <View style={styles.header}>
        <AppText variant="strong" headingLevel={2} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {actions}
        <IconButton testID="pdf-close" icon={X} label={t('pdf.close')} onPress={handlers.onClose} />
      </View>
      {content}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  pane: { flex: 1, minWidth: 0, backgroundColor: palette.page, outlineWidth: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
    paddingLeft: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.card,
  },
  title: { flex: 1 },
}));
