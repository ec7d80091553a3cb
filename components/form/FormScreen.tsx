import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard, type ApiForm } from '@/hooks/api-form';

interface FormScreenProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  title: string;
  body?: string;
  /** The default is Save. */
  submitLabel?: string;
  submitIcon?: IconName;
  isSubmitDisabled?: boolean;
  children: ReactNode;
}

/** A form that fills a screen. It asks before a back navigation discards the input. */
export function FormScreen<Values extends FieldValues>({
  form,
  title,
  body,
  submitLabel,
  submitIcon,
  isSubmitDisabled,
  children,
}: FormScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  useDiscardGuard(form);
  return (
    <Screen
      title={title}
      footer={
        <Button
          size="large"
          icon={submitIcon}
          label={submitLabel ?? t('common.save')}
          isDisabled={isSubmitDisabled}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      }
    >
      {Boolean(body) && <Text isMuted>{body}</Text>}
      {children}
    </Screen>
  );
}
