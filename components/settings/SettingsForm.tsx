import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard, type ApiForm } from '@/hooks/api-form';

interface SettingsFormProps<Values extends FieldValues> {
  form: ApiForm<Values>;
  title: string;
  body: string;
  children: ReactNode;
}

/** A screen that edits one part of a profile, with Save in its footer. */
export function SettingsForm<Values extends FieldValues>({
  form,
  title,
  body,
  children,
}: SettingsFormProps<Values>): ReactNode {
  const { t } = useTranslation();
  useDiscardGuard(form);
  return (
    <Screen
      title={title}
      footer={
        <Button
          size="large"
          label={t('common.save')}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      }
    >
      <Text isMuted>{body}</Text>
      {children}
    </Screen>
  );
}
