import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UserCard } from '@/components/coordinator/UserCard';
import { TextInput } from '@/components/form/TextInput';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useUserSearch } from '@/hooks/coordinator';
import { useDebouncedValue } from '@/hooks/debounce';

export function UserSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const users = useUserSearch(query);
  return (
    <Screen title={t('coordinator.search.title')} isScrollable={false}>
      <PagedList
        list={users}
        skeleton="rows"
        header={
          <>
            <TextInput
              label={t('common.search')}
              placeholder={t('coordinator.search.placeholder')}
              value={text}
              onChangeText={setText}
              autoCapitalize="none"
              autoCorrect={false}
              autoFocus
              returnKeyType="search"
            />
            <Text role="heading" variant="overline" isMuted>
              {t(query ? 'coordinator.search.results' : 'coordinator.search.newest')}
            </Text>
          </>
        }
        renderItem={(user) => <UserCard user={user} />}
        emptyState={
          <EmptyState
            icons={['search', 'user', 'mail']}
            title={t('coordinator.search.emptyTitle')}
            body={t('coordinator.search.emptyBody')}
          />
        }
      />
    </Screen>
  );
}
