import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Quote from 'lucide-react-native/icons/quote';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import type { Reading } from '../hooks/usePdfReading';
import { RADIUS, READING_MAX_PX, SPACE, TOUCH_TARGET_PX } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';
import type { ViewerCommands } from './useViewerKeys.types';
import { ZOOM_MAX, ZOOM_MIN } from './zoom';

/** Narrower than this, the zoom figure and the button's icon give way. */
const ROOMY_FROM_PX = 460;

interface ReaderToolbarProps {
  reading: Reading;
  commands: ViewerCommands;
  onAddToNote: () => void;
}

export function ReaderToolbar({ reading, commands, onAddToNote }: ReaderToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isRoomy, setRoomy] = useState(false);
  const { page, pageCount, zoom, selection } = reading;
  const percent = Math.round(100 * zoom);
  const isOpen = pageCount !== null;

  return (
    <View
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => setRoomy(nativeEvent.layout.width >= ROOMY_FROM_PX)}
    >
      <View style={styles.row}>
        {isOpen && (
          <>
            <Touchable
              testID="pdf-page-counter"
              aria-label={t('pdf.counterLabel', { page, pageCount })}
              style={[styles.figure, styles.counter]}
              onPress={commands.askForPage}
            >
              <AppText variant="label" style={styles.digits}>
                {t('pdf.counter', { page, pageCount })}
              </AppText>
            </Touchable>
            <View style={styles.zoom}>
              <IconButton
                testID="pdf-zoom-out"
                icon={ZoomOut}
                label={t('pdf.zoomOut')}
                disabled={zoom <= ZOOM_MIN}
                onPress={commands.zoomOut}
              />
              {isRoomy && (
                <Touchable
                  testID="pdf-zoom-fit"
                  aria-label={t('pdf.zoomLabel', { percent })}
                  style={styles.figure}
                  onPress={commands.fit}
                >
                  <AppText variant="small" style={styles.digits}>
                    {t('pdf.zoom', { percent })}
                  </AppText>
                </Touchable>
              )}
              <IconButton
                testID="pdf-zoom-in"
                icon={ZoomIn}
                label={t('pdf.zoomIn')}
                disabled={zoom >= ZOOM_MAX}
                onPress={commands.zoomIn}
              />
            </View>
            <Button
              testID="pdf-add-to-note"
              variant={selection ? 'primary' : 'quiet'}
              icon={isRoomy ? (selection ? Quote : NotebookPen) : undefined}
              label={t('pdf.addToNote')}
              onPress={onAddToNote}
            />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { backgroundColor: palette.card, borderTopWidth: 1, borderTopColor: palette.border },
  row: {
    width: '100%',
    maxWidth: READING_MAX_PX,
    // As high empty as full, so that the pages do not move when the file has opened.
    minHeight: TOUCH_TARGET_PX + 2 * SPACE.xs,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  zoom: { flexDirection: 'row' },
  figure: {
    minWidth: 56,
    minHeight: TOUCH_TARGET_PX,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  counter: { minWidth: 88, paddingHorizontal: SPACE.sm, borderWidth: 1, borderColor: palette.border },
  digits: { fontVariant: ['tabular-nums'] },
}));
