import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionBanner } from '@/components/privacy/DeletionBanner';
import { DownloadDataRow } from '@/components/privacy/DownloadDataRow';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useApiQuery } from '@/hooks/api-query';
import { useOpenPublicPage } from '@/hooks/links';
import { useUser } from '@/hooks/user';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';

interface SettingsTabProps {
  overline: string;
  title: string;
  /** The settings of the user's role. */
  children: ReactNode;
}

/** The Profile or Office tab, with the account and privacy settings that both roles have. */
export function SettingsTab({ overline, title, children }: SettingsTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const userQuery = useApiQuery('/me');
  const openPublicPage = useOpenPublicPage();

  return (
    <Screen overline={overline} title={title} onRefresh={userQuery.refetch}>
      <StaleDataBanner query={userQuery} />
      <DeletionBanner />
      {children}
      <Section title={t('settings.sections.account')}>
        <ListGroup>
          <LanguageRow />
          <ListRow
            icon="life-buoy"
            title={t('support.contact.title')}
            onPress={() => navigation.navigate('ContactCoordinator')}
          />
          <SignOutRow />
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.privacy')}>
        <ListGroup>
          <ListRow
            icon="slash"
            title={t(role === 'office' ? 'blocks.office.title' : 'blocks.candidate.title')}
            onPress={() => navigation.navigate('BlockList')}
          />
          <ListRow
            icon="lock"
            title={t('auth.privacy')}
            onPress={() => openPublicPage('/privacy')}
          />
          <ListRow
            icon="file-text"
            title={t('auth.terms')}
            onPress={() => openPublicPage('/terms')}
          />
          <DownloadDataRow />
          <ListRow
            icon="trash-2"
            tone="error"
            title={t('settings.deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
