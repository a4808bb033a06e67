import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../theme/tokens';
import { useIsWide } from '../theme/useIsWide';
import { themedStyles } from '../theme/usePalette';
import { AppText } from './AppText';

interface OverlayProps {
  title: string;
  visible: boolean;
  onClose: () => void;
  /** iOS only: the overlay has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
}

export function Overlay({ title, visible, onClose, onDismiss, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {children}
    </Modal>
  );
}

/** A bottom sheet on phones and a centred dialog on wide screens, over a scrim that closes it. */
export function OverlayPanel({ title, onClose, children }: Omit<OverlayProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.stage, isWide && styles.centred]}>
      <View style={[styles.panel, isWide ? styles.dialog : { paddingBottom: insets.bottom }]}>
        {!isWide && <View style={styles.handle} />}
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText variant="header" headingLevel={2} numberOfLines={3}>
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
      <Pressable aria-hidden tabIndex={-1} testID="scrim" style={styles.scrim} onPress={onClose} />
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  // The panel comes first so that it gets the focus, and is lifted over the scrim.
  panel: {
    zIndex: 1,
    maxHeight: '85%',
    backgroundColor: palette.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  dialog: { width: 460, borderRadius: RADIUS.sheet, padding: SPACE.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
  content: { gap: SPACE.md, padding: SPACE.lg },
}));
