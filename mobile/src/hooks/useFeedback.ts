import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext } from 'react';
import type { TextInputProps } from 'react-native';
import type { ZodType } from 'zod';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
}

export interface TextQuestion extends Question {
  label: string;
  initialValue?: string;
  /** The answer is given only once it passes. */
  schema: ZodType<string>;
  inputProps?: Pick<TextInputProps, 'inputMode' | 'secureTextEntry' | 'autoCapitalize'>;
}

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress: () => unknown;
  destructive?: boolean;
  testID?: string;
}

export interface Menu {
  title: string;
  actions: MenuAction[];
}

export interface Feedback {
  toast: (toast: Toast) => void;
  /** Runs an action, and shows its failure as a toast. */
  attempt: (action: () => unknown) => void;
  confirm: (question: Question) => Promise<boolean>;
  /** Resolves to null when cancelled. */
  askText: (question: TextQuestion) => Promise<string | null>;
  /** The chosen action runs through `attempt`, once the menu has closed. */
  openMenu: (menu: Menu) => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback needs a FeedbackHost above it');
  return feedback;
}
