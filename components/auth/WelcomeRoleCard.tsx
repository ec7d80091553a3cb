import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export type SelectableRole = 'candidate' | 'office';

export function WelcomeRoleCard({ userRole }: { userRole: SelectableRole }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('SignInEmail', { role: userRole })}>
      <Row gap="md">
        <IconTile icon={userRole === 'candidate' ? 'user' : 'home'} size="large" />
        <Column fill>
          <Text variant="cardTitle">{t(`auth.roles.${userRole}.title`)}</Text>
          <Text isMuted>{t(`auth.roles.${userRole}.subtitle`)}</Text>
        </Column>
        <Icon name="chevron-right" size="large" isMuted />
      </Row>
    </Card>
  );
}
