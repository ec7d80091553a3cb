import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/ListRow';
import { useSaveCandidateProfile } from '@/hooks/profiles';
import { useCandidateProfile } from '@/hooks/user';

export function AlertsRow(): ReactNode {
  const { t } = useTranslation();
  const { alertsOn } = useCandidateProfile();
  const saveProfile = useSaveCandidateProfile();
  return (
    <SwitchRow
      icon="bell"
      tone="info"
      title={t('settings.alerts')}
      subtitle={t(alertsOn ? 'settings.alertsOn' : 'settings.alertsOff')}
      isOn={alertsOn}
      isDisabled={saveProfile.isPending}
      onChange={(isOn) => saveProfile.run({ alertsOn: isOn })}
    />
  );
}
