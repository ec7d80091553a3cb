import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectableRole } from '@/components/auth/WelcomeRoleCard';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { useApiForm } from '@/hooks/api-form';
import { useRequestCode } from '@/hooks/auth';
import { requestCodeSchema } from '@/shared/schemas/auth';

export function SignInEmailScreen({
  route,
}: StaticScreenProps<{ role: SelectableRole }>): ReactNode {
  const { role } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useApiForm({
    schema: requestCodeSchema,
    defaultValues: { email: '' },
    action: useRequestCode(),
    onSuccess: ({ email }) => navigation.navigate('SignInCode', { email, role }),
  });

  return (
    <Screen
      title={t('auth.signIn')}
      footer={
        <Button
          size="large"
          label={t('auth.sendCode')}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      }
    >
      <Heading
        overline={t(`auth.roles.${role}.title`)}
        title={t('auth.emailTitle')}
        body={t('auth.emailBody')}
      />
      <TextField
        control={form.control}
        name="email"
        label={t('auth.emailLabel')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
