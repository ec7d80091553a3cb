import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushSettingsBanner } from '@/components/notifications/PushSettingsBanner';
import { AccountCard } from '@/components/settings/AccountCard';
import { SettingsTab } from '@/components/settings/SettingsTab';
import { Badge } from '@/components/ui/Badge';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useOffice } from '@/hooks/user';
import { formatPhoneNumber } from '@/shared/rules/phone';

export function OfficeSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const office = useOffice();

  return (
    <SettingsTab overline={t('settings.officeOverline')} title={t('common.tabs.OfficeSettings')}>
      <AccountCard
        name={office.name}
        subtitle={formatPhoneNumber(office.contactPhone)}
        onEdit={() => navigation.navigate('OfficeContact')}
      />
      <Section title={t('settings.sections.practice')}>
        <ListGroup>
          <ListRow
            icon="home"
            tone="info"
            title={t('profiles.address.title')}
            subtitle={`${office.address}, ${office.city}, ${office.region}`}
            onPress={() => navigation.navigate('OfficeAddress')}
          />
          <ListRow
            icon="map-pin"
            tone={office.coordinatesConfirmed ? 'success' : 'warning'}
            title={t('profiles.coordinates.title')}
            trailing={
              office.coordinatesConfirmed ? (
                <Badge
                  icon="check-circle"
                  tone="success"
                  label={t('profiles.coordinates.confirmed')}
                />
              ) : (
                <Badge
                  icon="alert-circle"
                  tone="warning"
                  label={t('profiles.coordinates.unconfirmed')}
                />
              )
            }
            onPress={() => navigation.navigate('OfficeCoordinates')}
          />
          <ListRow
            icon="clipboard"
            tone="info"
            title={t('profiles.practice.title')}
            subtitle={t('settings.practiceHint')}
            onPress={() => navigation.navigate('PracticeDetails')}
          />
          <ListRow
            icon="heart"
            tone="info"
            title={t('favorites.title')}
            subtitle={t('settings.favoritesHint')}
            onPress={() => navigation.navigate('Favorites')}
          />
        </ListGroup>
        <PushSettingsBanner />
      </Section>
    </SettingsTab>
  );
}
