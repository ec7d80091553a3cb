import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useRequestCode } from '@/hooks/auth';
import { useNow } from '@/hooks/time';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({
  email,
  onResent,
}: {
  email: string;
  onResent: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestCode(t('auth.codeResent'));
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_SECONDS - (now.getTime() - sentAt.getTime()) / 1000;

  function handleResent(): void {
    setSentAt(now);
    onResent();
  }

  return (
    <Button
      variant="text"
      label={
        remainingSeconds > 0 ? t('auth.resendIn', { seconds: remainingSeconds }) : t('auth.resend')
      }
      isDisabled={remainingSeconds > 0}
      isLoading={requestCode.isPending}
      onPress={() => requestCode.run({ email }, { onSuccess: handleResent })}
    />
  );
}
