import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { ApiForm } from '@/hooks/api-form';

export interface FormSheetProps<Values extends FieldValues> extends Omit<SheetProps, 'footer'> {
  form: ApiForm<Values>;
  submitLabel: string;
  isDestructive?: boolean;
}

/** A short form in a sheet. It asks before a close discards the input. */
export function FormSheet<Values extends FieldValues>({
  form,
  submitLabel,
  isDestructive,
  onClose,
  ...sheetProps
}: FormSheetProps<Values>): ReactNode {
  const { t } = useTranslation();

  async function closeSheet(): Promise<void> {
    if (await form.confirmDiscard()) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeSheet}
      footer={
        <>
          <Button
            size="large"
            variant={isDestructive ? 'destructive' : 'primary'}
            label={submitLabel}
            isLoading={form.isPending}
            onPress={form.submit}
          />
          <Button variant="text" label={t('common.cancel')} onPress={closeSheet} />
        </>
      }
    />
  );
}
