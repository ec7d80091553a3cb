import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/lib/i18n/use-format';
import { getRegionName } from '@/shared/regions';
import { getCredentialKind } from '@/shared/rules/credentials';
import type { VerifiedCredential } from '@/shared/schemas/credentials';

interface CredentialText {
  /** "Dental hygienist license" */
  title: string;
  /** "Ontario · No. 018452" */
  details: string;
}

export function useCredentialText(credential: VerifiedCredential): CredentialText {
  const { t } = useTranslation();
  const { profession, region, number } = credential;
  const regionName = getRegionName(region, useLanguage());
  const kind = getCredentialKind(credential);
  return {
    title:
      kind === 'license'
        ? t('credentials.licenseTitle', { profession: t(`common.professions.${profession}`) })
        : t(`credentials.kinds.${kind}`),
    details: number ? `${regionName} · ${t('credentials.number', { number })}` : regionName,
  };
}
