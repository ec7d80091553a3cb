import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import type { UserSummary } from '@/shared/schemas/users';
import { UserHeader } from './UserHeader';

/** Opens the user's detail screen. */
export function UserCard({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('UserDetail', { id: user.id })}>
      <Row>
        <Column fill gap="sm">
          <UserHeader user={user} />
          <Row wrap>
            <Badge icon="mail" label={user.email} />
            {user.suspendedAt !== null && (
              <Badge icon="slash" tone="error" label={t('coordinator.user.suspended')} />
            )}
            {user.deletionDueAt !== null && (
              <Badge icon="trash-2" tone="warning" label={t('coordinator.user.deletionPending')} />
            )}
          </Row>
        </Column>
        <Icon name="chevron-right" size="large" isMuted />
      </Row>
    </Card>
  );
}
