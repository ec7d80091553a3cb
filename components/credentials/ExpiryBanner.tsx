import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/time';
import { countDaysBetween } from '@/shared/rules/calendar';
import { getCredentialKind, hasRenewal, isDueForRenewal } from '@/shared/rules/credentials';
import type { Credential } from '@/shared/schemas/credentials';

/** Names the credential that expires next, if it is due for renewal. */
export function ExpiryBanner({ credentials }: { credentials: Credential[] }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [credential] = credentials
    .filter((item) => item.expiresOn >= today && isDueForRenewal(item, credentials, today))
    .sort((first, second) => countDaysBetween(second.expiresOn, first.expiresOn));
  if (!credential) return null;

  const subject = t(`credentials.subjects.${getCredentialKind(credential)}`);
  const dayCount = countDaysBetween(today, credential.expiresOn);
  return (
    <Banner
      icon="alert-triangle"
      title={
        dayCount === 0
          ? t('credentials.list.expiresToday', { subject })
          : t('credentials.list.expiresSoon', { subject, count: dayCount })
      }
      body={
        hasRenewal(credential, credentials, 'pending')
          ? t('credentials.list.renewalPending')
          : t('credentials.list.renewalMissing')
      }
    />
  );
}
