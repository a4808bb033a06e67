import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Toast } from '../hooks/useFeedback';
import { RADIUS, SPACE } from '../theme/tokens';
import { useIsWide } from '../theme/useIsWide';
import { themedStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';

const PLAIN_SHOWN_MS = 4000;
const ACTION_SHOWN_MS = 7000;
const ERROR_SHOWN_MS = 12_000;
/** Later ones wait their turn, so that none is missed. */
const MOST_SHOWN = 3;
/** Keeps toolbars and the floating button within reach. */
const LIFT_PX = { narrow: 136, wide: 80 };

export type ShownToast = Toast & { key: number };

interface ToastStackProps {
  toasts: ShownToast[];
  onDone: (toast: ShownToast) => void;
}

export function ToastStack({ toasts, onDone }: ToastStackProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const lift = LIFT_PX[useIsWide() ? 'wide' : 'narrow'];
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.stage}>
      <View aria-live="polite" style={[styles.stack, { marginBottom: lift + insets.bottom }]}>
        {toasts.slice(0, MOST_SHOWN).map((toast) => (
          <ToastRow key={toast.key} toast={toast} onDone={onDone} />
        ))}
      </View>
    </KeyboardAvoidingView>
  );
}

function ToastRow({ toast, onDone }: { toast: ShownToast } & Pick<ToastStackProps, 'onDone'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { message, isError, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const shownMs = toast.isError ? ERROR_SHOWN_MS : toast.action ? ACTION_SHOWN_MS : PLAIN_SHOWN_MS;
    const timer = setTimeout(() => onDone(toast), shownMs);
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  return (
    <View testID="toast" role={isError ? 'alert' : 'status'} style={[styles.toast, isError && styles.error]}>
      <AppText variant="small" tone={isError ? 'error' : 'text'} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="quiet"
          label={action.label}
          onPress={() => {
            onDone(toast);
            action.onPress();
          }}
        />
      )}
      <IconButton icon={X} tone="secondary" label={t('common.dismiss')} onPress={() => onDone(toast)} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stage: { position: 'absolute', inset: 0, zIndex: 2, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  stack: { alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.lg, pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
    paddingLeft: SPACE.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.card,
    backgroundColor: palette.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
  error: { borderColor: palette.error },
  message: { flex: 1, paddingVertical: SPACE.sm },
}));
