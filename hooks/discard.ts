import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './feedback';

/** Returns a function that resolves to true if the user agrees to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** While `isActive`, the back button or gesture leaves the screen only after `confirmRemoval`. */
export function useRemovalGuard(isActive: boolean, confirmRemoval: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data }) => {
    void confirmRemoval().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}

/** The counterpart of useDiscardGuard for input that is not in an ApiForm. */
export function useUnsavedInputGuard(hasUnsavedInput: boolean): void {
  useRemovalGuard(hasUnsavedInput, useConfirmDiscard());
}
