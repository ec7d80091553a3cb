import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/ListRow';
import { useSaveCandidateProfile } from '@/hooks/profiles';
import { useCandidateProfile, useUser } from '@/hooks/user';

export function AlertsRow(): ReactNode {
  const { t } = useTranslation();
  const { deletionRequestedAt } = useUser();
  const { alertsOn } = useCandidateProfile();
  const saveProfile = useSaveCandidateProfile();
  const [pendingValue, setPendingValue] = useState(alertsOn);
  const isOn = saveProfile.isPending ? pendingValue : alertsOn;

  function saveAlertsOn(value: boolean): void {
    setPendingValue(value);
    saveProfile.run({ alertsOn: value });
  }

  function getSubtitle(): string {
    if (!isOn) return t('settings.alertsOff');
    return deletionRequestedAt ? t('settings.alertsPaused') : t('settings.alertsOn');
  }

  return (
    <SwitchRow
      icon="bell"
      tone="info"
      title={t('settings.alerts')}
      subtitle={getSubtitle()}
      isOn={isOn}
      isDisabled={saveProfile.isPending}
      onChange={saveAlertsOn}
    />
  );
}
