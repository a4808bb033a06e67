import { useCallback, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { FeedbackContext, type Feedback, type Question, type Toast } from '../hooks/useFeedback';
import { describeError } from '../i18n/describeError';
import { MenuBody, QuestionBody } from './Dialogs';
import { Overlay, OverlayPanel } from './Overlay';
import { ToastStack, type ShownToast } from './ToastStack';

interface OpenDialog {
  key: number;
  title: string;
  body: ReactElement;
  cancel: () => void;
}

/** Shows the toasts, questions and menus that its children ask for through `useFeedback`. */
export function FeedbackHost({ children }: { children: ReactNode }): ReactElement {
  const [toasts, setToasts] = useState<ShownToast[]>([]);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const lastKey = useRef(0);
  const afterDismiss = useRef<() => void>(undefined);

  const feedback = useMemo((): Feedback => {
    function toast(next: Toast): void {
      const shown = { ...next, key: ++lastKey.current };
      // Only the last action can be undone, or ticking a list would bury it under toasts.
      const isOutdated = (other: Toast): boolean =>
        other.message === next.message || Boolean(other.action && next.action && !other.isError);
      setToasts((all) => [...all.filter((other) => !isOutdated(other)), shown]);
    }

    async function attempt(action: () => unknown): Promise<void> {
      try {
        await action();
      } catch (error) {
        toast({ message: describeError(error), isError: true });
      }
    }

    function open<Answer>(
      title: string,
      render: (answer: (value: Answer | null) => void) => ReactElement,
    ): Promise<Answer | null> {
      return new Promise((resolve) => {
        function answer(value: Answer | null): void {
          setDialog(null);
          // iOS drops a picker, share sheet or dialog that is asked for while a modal is still leaving.
          if (Platform.OS === 'ios') afterDismiss.current = () => resolve(value);
          else resolve(value);
        }
        setDialog({ key: ++lastKey.current, title, body: render(answer), cancel: () => answer(null) });
      });
    }

    const ask = (question: Question): Promise<string | null> =>
      open(question.title, (answer) => <QuestionBody question={question} onAnswer={answer} />);

    return {
      toast,
      attempt: (action) => void attempt(action),
      confirm: async (question) => (await ask(question)) !== null,
      askText: ask,
      openMenu: ({ title, actions }) =>
        void attempt(async () => {
          const chosen = await open<(typeof actions)[number]>(title, (answer) => (
            <MenuBody actions={actions} onChoose={answer} />
          ));
          await chosen?.onPress();
        }),
    };
  }, []);

  const removeToast = useCallback(
    (done: ShownToast) => setToasts((all) => all.filter((one) => one !== done)),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      <ToastStack toasts={toasts} onDone={removeToast} />
      <Overlay
        title={dialog?.title ?? ''}
        visible={dialog !== null}
        onClose={() => dialog?.cancel()}
        onDismiss={() => afterDismiss.current?.()}
      >
        {dialog && (
          <OverlayPanel key={dialog.key} title={dialog.title} onClose={dialog.cancel}>
            {dialog.body}
          </OverlayPanel>
        )}
      </Overlay>
    </FeedbackContext>
  );
}
