import { useEffect, useEffectEvent, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type TextInput } from 'react-native';
import { z } from 'zod';
import type { FileSource } from '../db/fileStore';
import type { LocalAttachment } from '../db/tables';
import { useFeedback } from '../hooks/useFeedback';
import { usePdfFind, type FindRequest } from '../hooks/usePdfFind';
import { usePdfReading } from '../hooks/usePdfReading';
import { themedStyles, usePalette } from '../theme/usePalette';
import { textStateOf } from './cardState';
import { FindBar } from './FindBar';
import { quoteOf, type PageReference } from './pageLink';
import { PdfSurface, READS_TEXT } from './PdfSurface';
import { ReaderToolbar } from './ReaderToolbar';
import type { SurfaceFailure, SurfaceHandle } from './surface.types';
import { useViewerKeys } from './useViewerKeys';
import type { ViewerCommands } from './useViewerKeys.types';
import { zoomAbove, zoomBelow } from './zoom';

/** What the pane around the pages knows, and hands down through the download and the password prompt. */
export interface ReaderContext {
  pdf: LocalAttachment;
  pane: RefObject<View | null>;
  /** The page that was asked for. Each new object is a new jump. */
  wanted: { page: number } | null;
  /** Null while the find bar is closed. */
  findRequest: FindRequest | null;
  onFindRequest: (request: FindRequest | null) => void;
  onPage?: (page: number) => void;
  onAddToNote: (reference: PageReference) => void;
  onClose: () => void;
}

interface PdfReaderProps extends ReaderContext {
  source: FileSource;
  password: string;
  lastPage: number;
  onFailure: (failure: SurfaceFailure) => void;
}

/** The find bar, the pages and the toolbar. */
export function PdfReader(props: PdfReaderProps): ReactElement {
  const { pdf, wanted, findRequest, onFindRequest } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { askText } = useFeedback();
  const surface = useRef<SurfaceHandle>(null);
  const findInput = useRef<TextInput>(null);
  const startPage = Math.min(wanted?.page ?? props.lastPage, pdf.pageCount || Infinity);
  const [reading, events] = usePdfReading(pdf.id, startPage, props.onFailure);
  const { page, pageCount, zoom, selection } = reading;
  const canFind = pdf.textState === 'text' || (READS_TEXT && pdf.textState !== 'no-text');
  const find = usePdfFind(pdf, canFind ? findRequest : null, reading, surface);

  function goToPage(number: number): void {
    if (pageCount !== null) surface.current?.goToPage(Math.min(Math.max(number, 1), pageCount));
  }

  async function askForPage(): Promise<void> {
    if (pageCount === null) return;
    const isPage = (text: string): boolean => /^\d+$/.test(text) && +text >= 1 && +text <= pageCount;
    const answer = await askText({
      title: t('pdf.goToPage'),
      label: t('pdf.pageField', { pageCount }),
      confirmLabel: t('pdf.go'),
      initialValue: String(page),
      schema: z.string().trim().normalize('NFKC').refine(isPage, t('pdf.pageOutOfRange', { pageCount })),
      inputProps: { inputMode: 'numeric' },
    });
    if (answer !== null) goToPage(Number(answer));
    // The dialog holds the focus until it has gone.
    setTimeout(() => surface.current?.focus());
  }

  function closeFind(): void {
    onFindRequest(null);
    surface.current?.focus();
  }

  const commands: ViewerCommands = {
    find: () =>
      findRequest ? findInput.current?.focus() : onFindRequest({ typed: '', isFromSearch: false }),
    askForPage: () => void askForPage(),
    turnPage: (by) => goToPage(page + by),
    stepMatch: find.step,
    zoomIn: () => surface.current?.setZoom(zoomAbove(zoom)),
    zoomOut: () => surface.current?.setZoom(zoomBelow(zoom)),
    fit: () => surface.current?.setZoom(1),
    dismiss: findRequest ? closeFind : props.onClose,
  };
  useViewerKeys(props.pane, commands);

  const isOpen = pageCount !== null;
  const jumpTo = useEffectEvent(goToPage);
  useEffect(() => {
    if (isOpen && wanted) jumpTo(wanted.page);
  }, [isOpen, wanted]);

  const takeFocus = useEffectEvent(() => findInput.current?.isFocused() || surface.current?.focus());
  useEffect(() => {
    if (isOpen) takeFocus();
  }, [isOpen]);

  const reportPage = useEffectEvent((reached: number) => props.onPage?.(reached));
  useEffect(() => void reportPage(page), [page]);

  const obstacle = pdf.textState === null ? t('pdfFind.waitingForText') : t(`pdfState.${textStateOf(pdf)}`);
  return (
    <>
      {findRequest && (
        <FindBar
          inputRef={findInput}
          request={findRequest}
          find={find}
          obstacle={canFind ? null : obstacle}
          quoted={find.match ? reading.unmarked : null}
          onType={(typed) => onFindRequest({ typed, isFromSearch: false })}
          onClose={closeFind}
        />
      )}
      <View style={styles.pages}>
        <PdfSurface
          ref={surface}
          source={props.source}
          password={props.password}
          startPage={startPage}
          label={t('pdf.pagesOf', { name: pdf.fileName })}
          found={find.found}
          events={events}
        />
        {!isOpen && (
          <ActivityIndicator
            size="large"
            aria-label={t('common.loading')}
            color={palette.accent}
            style={styles.spinner}
          />
        )}
      </View>
      <ReaderToolbar
        reading={reading}
        commands={commands}
        onAddToNote={() =>
          props.onAddToNote({ page: selection?.page ?? page, quote: selection && quoteOf(selection.text) })
        }
      />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  pages: { flex: 1, backgroundColor: palette.border },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
