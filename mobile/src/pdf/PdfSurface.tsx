import { useImperativeHandle, useMemo, useRef, useState, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import type { SurfaceProps } from './surface.types';
import { clampZoom, ZOOM_MAX, ZOOM_MIN } from './zoom';

/** Whether the surface can read a PDF's text by itself. */
export const READS_TEXT: boolean = false;

const FIT_WIDTH = 0;
const UNSEEN_ZOOM = 0.001;
/** Other schemes could start any app on the phone. */
const OPENABLE_LINK = /^(https?|mailto|tel):/i;

function openLink(url: string): void {
  // A phone may have no app for the link, which leaves nothing to do.
  if (OPENABLE_LINK.test(url)) Linking.openURL(url).catch(() => undefined);
}

/**
 * Any change to the native view's props reloads the file, and on iOS goes back to the `page` prop.
 * So the props change only for the zoom buttons, and jumps go through `setPage`.
 */
export function PdfSurface({ ref, label, events, ...opening }: SurfaceProps): ReactElement {
  const pdf = useRef<PdfRef>(null);
  const [{ source, password, startPage }] = useState(opening);
  const [shown, setShown] = useState({ page: startPage, scale: 1 });
  const currentPage = useRef<number | null>(null);

  useImperativeHandle(ref, () => {
    function goToPage(page: number): void {
      currentPage.current = page;
      pdf.current?.setPage(page);
      events.onPage(page);
    }
    return {
      goToPage,
      showMatch(match) {
        goToPage(match.onPage.page);
        events.onMatchMarked(match, false);
      },
      setZoom(scale) {
        const page = currentPage.current ?? startPage;
        // After a pinch the prop may already hold this scale, and only a change is applied.
        setShown((last) => ({ page, scale: last.scale === scale ? scale + UNSEEN_ZOOM : scale }));
        events.onZoom(scale);
      },
      focus: () => undefined,
    };
  }, [events, startPage]);

  const pages = useMemo(
    () => (
      <Pdf
        ref={pdf}
        source={{ uri: source as string }}
        password={password}
        page={shown.page}
        scale={shown.scale}
        minScale={ZOOM_MIN}
        maxScale={ZOOM_MAX}
        fitPolicy={FIT_WIDTH}
        spacing={8}
        trustAllCerts={false}
        style={styles.pages}
        renderActivityIndicator={() => <View />}
        onLoadComplete={(pageCount) => {
          currentPage.current = Math.min(currentPage.current ?? shown.page, pageCount);
          events.onPage(currentPage.current);
          events.onLoad(pageCount);
        }}
        onPageChanged={(page) => {
          if (currentPage.current === null) return;
          currentPage.current = page;
          events.onPage(page);
        }}
        onScaleChanged={(scale) => events.onZoom(clampZoom(scale))}
        onError={({ message }) =>
          events.onFailure(/password required/i.test(message) ? 'password' : 'damaged')
        }
        onPressLink={openLink}
        onTextSelectionChange={({ nativeEvent }) =>
          events.onSelection(
            nativeEvent.type === 'selectionChanged'
              ? { page: currentPage.current ?? shown.page, text: nativeEvent.text }
              : null,
          )
        }
      />
    ),
    [source, password, shown, events],
  );

  // When its size changes, the iOS view goes back to the page of the last jump.
  function keepPage(): void {
    if (Platform.OS === 'ios' && currentPage.current !== null) pdf.current?.setPage(currentPage.current);
  }

  return (
    <View style={styles.pages} onLayout={keepPage} accessibilityLabel={label} testID="pdf-pages">
      {pages}
    </View>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });
