import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useCredentialReaders } from '@/hooks/credentials';

export function CredentialReadersScreen(): ReactNode {
  const { t } = useTranslation();
  const readers = useCredentialReaders();
  return (
    <Screen title={t('credentials.readers.title')} isScrollable={false}>
      <PagedList
        list={readers}
        skeleton="rows"
        header={<Banner icon="lock" tone="info" body={t('credentials.readers.explanation')} />}
        renderItem={({ name, city, lastReadAt }) => (
          <ListGroup>
            <ListRow
              icon="eye"
              tone="info"
              title={name}
              subtitle={`${city} · ${t('credentials.readers.lastRead', { date: lastReadAt })}`}
            />
          </ListGroup>
        )}
        emptyState={
          <EmptyState
            icons={['lock', 'eye', 'file-text']}
            title={t('credentials.readers.emptyTitle')}
            body={t('credentials.readers.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
