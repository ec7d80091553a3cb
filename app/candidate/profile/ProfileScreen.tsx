import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialsRow } from '@/components/credentials/CredentialsRow';
import { PushSettingsBanner } from '@/components/notifications/PushSettingsBanner';
import { AccountCard } from '@/components/settings/AccountCard';
import { AlertsRow } from '@/components/settings/AlertsRow';
import { SettingsTab } from '@/components/settings/SettingsTab';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCandidateProfile } from '@/hooks/user';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useCandidateProfile();
  const { yearsOfExperience, software } = profile;
  const yearsText =
    yearsOfExperience !== null && t('common.yearsOfExperience', { count: yearsOfExperience });
  const experienceSummary = [yearsText, ...software].filter(Boolean).join(' · ');

  return (
    <SettingsTab overline={t('settings.candidateOverline')} title={t('common.tabs.Profile')}>
      <AccountCard
        name={`${profile.firstName} ${profile.lastName}`}
        subtitle={`${t(`common.professions.${profile.profession}`)} · ${profile.city}, ${profile.region}`}
        onEdit={() => navigation.navigate('PersonalDetails')}
      />
      <Section title={t('settings.sections.work')}>
        <ListGroup>
          <CredentialsRow />
          <ListRow
            icon="navigation"
            tone="info"
            title={t('profiles.radius.title')}
            trailing={
              <Text variant="label" color="info">
                {t('profiles.radius.value', { radius: profile.radius, unit: profile.radiusUnit })}
              </Text>
            }
            onPress={() => navigation.navigate('TravelRadius')}
          />
          <ListRow
            icon="home"
            tone="info"
            title={t('profiles.home.title')}
            trailing={
              <Text variant="label" color="info">
                {profile.postalCode}
              </Text>
            }
            onPress={() => navigation.navigate('HomeLocation')}
          />
          <ListRow
            icon="award"
            tone="info"
            title={t('profiles.experience.title')}
            subtitle={experienceSummary || t('settings.experienceHint')}
            onPress={() => navigation.navigate('Experience')}
          />
          <ListRow
            icon="bar-chart-2"
            tone="info"
            title={t('earnings.title')}
            onPress={() => navigation.navigate('Earnings')}
          />
          <AlertsRow />
        </ListGroup>
        <PushSettingsBanner />
      </Section>
    </SettingsTab>
  );
}
