import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useCandidateProfile } from '@/hooks/user';
import { useLanguage } from '@/lib/i18n/use-format';
import { getRegionName } from '@/shared/regions';
import { getCredentialKind, type CredentialGap } from '@/shared/rules/credentials';
import type { Credential } from '@/shared/schemas/credentials';
import {
  getRenewalPrefill,
  getReplacementPrefill,
  type CredentialPrefill,
} from './credential-prefill';
import { CREDENTIAL_TYPE_ICONS } from './credential-styles';
import { CredentialStatusBadge } from './CredentialStatusBadge';

interface CredentialGapRowProps {
  gap: CredentialGap<Credential>;
  /** The province or state of the shift that needs the credential. */
  region?: string;
}

const ACTION_BY_REASON = { missing: 'add', rejected: 'uploadAgain', expired: 'renew' } as const;

/** Says why a credential does not count, and opens the form that corrects it. */
export function CredentialGapRow({ gap, region }: CredentialGapRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { profession } = useCandidateProfile();
  const { type, reason, credential } = gap;
  const kind = getCredentialKind({ type, profession });
  const licenseRegion = kind === 'license' ? region : undefined;

  function getPrefill(): CredentialPrefill {
    if (!credential) return { type, region: licenseRegion };
    return reason === 'rejected'
      ? getReplacementPrefill(credential)
      : getRenewalPrefill(credential);
  }

  const content = {
    icon: CREDENTIAL_TYPE_ICONS[type],
    title: licenseRegion
      ? t('credentials.gaps.regionalLicense', { region: getRegionName(licenseRegion, language) })
      : t(`credentials.kinds.${kind}`),
    subtitle:
      kind === 'qualification' && reason === 'missing'
        ? t('credentials.gaps.missingQualification')
        : t(`credentials.gaps.${reason}`, { date: credential?.expiresOn }),
  };

  if (reason === 'pending') {
    return (
      <ListRow {...content} tone="info" trailing={<CredentialStatusBadge status={reason} />} />
    );
  }
  return (
    <ListRow
      {...content}
      tone={reason === 'missing' ? 'info' : 'error'}
      trailing={
        <Text variant="label" color="info">
          {t(`credentials.actions.${ACTION_BY_REASON[reason]}`)}
        </Text>
      }
      onPress={() => navigation.navigate('AddCredential', getPrefill())}
    />
  );
}
