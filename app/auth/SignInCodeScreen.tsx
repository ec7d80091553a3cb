import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeInput } from '@/components/auth/CodeInput';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { useVerifyCode } from '@/hooks/auth';
import type { ApiError } from '@/lib/api/api-error';
import { translateError } from '@/lib/i18n';
import type { Role } from '@/shared/enums';
import { SIGN_IN_CODE_LENGTH } from '@/shared/schemas/auth';

export function SignInCodeScreen({
  route,
}: StaticScreenProps<{ email: string; role: Role }>): ReactNode {
  const { email, role } = route.params;
  const { t } = useTranslation();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<ApiError>();

  function showCodeError(error: ApiError): boolean {
    if (error.isRetryable) return false;
    setCodeError(error);
    return true;
  }

  function submitCode(completeCode: string): void {
    verifyCode.run({ email, role, code: completeCode }, { onError: showCodeError });
  }

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    setCodeError(undefined);
    if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode);
  }

  return (
    <Screen
      title={t('auth.signIn')}
      footer={
        <Button
          size="large"
          label={t('common.continue')}
          isLoading={verifyCode.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Heading title={t('auth.codeTitle')} body={t('auth.codeBody', { email })} />
      <CodeInput
        label={t('auth.codeLabel')}
        code={code}
        error={codeError && translateError(codeError)}
        onChange={changeCode}
      />
      <ResendCodeButton email={email} onResent={() => changeCode('')} />
    </Screen>
  );
}
