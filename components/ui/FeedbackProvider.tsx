import { createContext, useCallback, useContext, useMemo, useState, type ReactNode } from 'react';
import { FeedbackContext, type Feedback, type ToastOptions } from '@/hooks/feedback';
import { useServices } from '@/lib/device/services';
import { ConfirmationDialog, type ConfirmationDialogProps } from './ConfirmationDialog';
import { Toast, ToastClearanceContext, type Clearance } from './Toast';

const ConfirmationContext = createContext<ConfirmationDialogProps | undefined>(undefined);

/** Shows the requested confirmation. It is mounted once, inside the OverlayHost. */
export function ConfirmationOutlet(): ReactNode {
  const confirmation = useContext(ConfirmationContext);
  return confirmation && <ConfirmationDialog {...confirmation} />;
}

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const { haptics } = useServices();
  const [toast, setToast] = useState<{ options: ToastOptions; sequence: number }>();
  const [confirmation, setConfirmation] = useState<ConfirmationDialogProps>();
  const [clearances, setClearances] = useState<Clearance[]>([]);

  const addClearance = useCallback((clearance: Clearance) => {
    setClearances((current) => [...current, clearance]);
    return () => setClearances((current) => current.filter((other) => other !== clearance));
  }, []);

  const feedback = useMemo<Feedback>(
    () => ({
      showToast(options) {
        if (options.type === 'success') haptics.playSuccess();
        if (options.type === 'error') haptics.playError();
        setToast((previous) => ({ options, sequence: (previous?.sequence ?? 0) + 1 }));
      },
      requestConfirmation: (options) =>
        new Promise<boolean>((resolve) =>
          setConfirmation({ ...options, onAnswer: resolve }),
        ).finally(() => setConfirmation(undefined)),
    }),
    [haptics],
  );

  return (
    <FeedbackContext value={feedback}>
      <ConfirmationContext value={confirmation}>
        <ToastClearanceContext value={addClearance}>{children}</ToastClearanceContext>
      </ConfirmationContext>
      {toast && (
        <Toast
          key={toast.sequence}
          {...toast.options}
          clearances={clearances}
          onDismiss={() => setToast(undefined)}
        />
      )}
    </FeedbackContext>
  );
}
