import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { useEffect, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { SPACE } from '../theme/tokens';
import { useIsWide } from '../theme/useIsWide';
import { themedStyles } from '../theme/usePalette';
import { AttachBar } from './AttachBar';
import { FormatBar } from './FormatBar';

function useIsKeyboardUp(): boolean {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isUp;
}

/** Above the note on wide screens. On phones they sit below it, and formatting rides on the keyboard. */
export function NoteBars(props: Omit<ComponentProps<typeof AttachBar>, 'isHidden'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isKeyboardUp = useIsKeyboardUp();
  return (
    <View style={isWide ? styles.top : [styles.bottom, { paddingBottom: isKeyboardUp ? 0 : insets.bottom }]}>
      <View style={styles.formats}>
        <FormatBar note={props.note} />
        {isKeyboardUp && (
          <IconButton
            icon={KeyboardOff}
            label={t('tools.hideKeyboard')}
            onPress={() => props.note.send({ type: 'blur' })}
          />
        )}
      </View>
      <AttachBar {...props} isHidden={isKeyboardUp && !isWide} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.xl,
    padding: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  bottom: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.page },
  formats: { flexDirection: 'row', maxWidth: '100%' },
}));
