import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { UserSummary } from '@/shared/schemas/users';
import { UserHeader } from './UserHeader';

function UserStatusBadges({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  if (user.suspendedAt === null && user.deletionDueAt === null) return null;
  return (
    <Row wrap>
      {user.suspendedAt !== null && (
        <Badge icon="slash" tone="error" label={t('coordinator.user.suspended')} />
      )}
      {user.deletionDueAt !== null && (
        <Badge icon="trash-2" tone="warning" label={t('coordinator.user.deletionPending')} />
      )}
    </Row>
  );
}

/** Opens the user's detail screen. */
export function UserCard({ user }: { user: UserSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('UserDetail', { id: user.id })}>
      <Row>
        <Column fill>
          <UserHeader user={user} />
        </Column>
        <Icon name="chevron-right" size="large" isMuted />
      </Row>
      {user.email !== user.name && (
        <Row>
          <Icon name="mail" isMuted />
          <Text isMuted numberOfLines={1}>
            {user.email}
          </Text>
        </Row>
      )}
      <UserStatusBadges user={user} />
    </Card>
  );
}
