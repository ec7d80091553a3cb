import { createContext } from 'react';
import { useRequiredContext } from '@/lib/use-required-context';

export interface ToastOptions {
  message: string;
  /** 'success' and 'error' also play a haptic. */
  type: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export interface ConfirmationOptions {
  title: string;
  /** The consequence of confirming. */
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Feedback {
  showToast: (options: ToastOptions) => void;
  /** Resolves to true if the user confirms. */
  requestConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | null>(null);

/** The one path for toasts, haptics and confirmations. */
export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}
