import { useTranslation } from 'react-i18next';
import { useCredentials } from '@/hooks/credentials';
import { useToday } from '@/hooks/time';
import { useCandidateProfile } from '@/hooks/user';
import { countDaysBetween } from '@/shared/rules/calendar';
import { getCredentialKind, hasRenewal, isDueForRenewal } from '@/shared/rules/credentials';

/** Describes the candidate's credential that expires next, if it is due for renewal. */
export function useExpiryNotice(): { title: string; body: string } | undefined {
  const { t } = useTranslation();
  const { profession } = useCandidateProfile();
  const today = useToday();
  const credentials = useCredentials().data ?? [];
  const [credential] = credentials
    .filter((item) => item.expiresOn >= today)
    .filter((item) => isDueForRenewal(item, credentials, { profession, today }))
    .sort((first, second) => countDaysBetween(second.expiresOn, first.expiresOn));
  if (!credential) return undefined;

  const subject = t(`credentials.subjects.${getCredentialKind(credential)}`);
  const dayCount = countDaysBetween(today, credential.expiresOn);
  return {
    title:
      dayCount === 0
        ? t('credentials.list.expiresToday', { subject })
        : t('credentials.list.expiresSoon', { subject, count: dayCount }),
    body: hasRenewal(credential, credentials, 'pending')
      ? t('credentials.list.renewalPending')
      : t('credentials.list.renewalMissing'),
  };
}
