import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface AccountCardProps {
  name: string;
  subtitle: string;
  onEdit: () => void;
}

export function AccountCard({ name, subtitle, onEdit }: AccountCardProps): ReactNode {
  return (
    <Card variant="brand" onPress={onEdit}>
      <Row gap="md">
        <Avatar name={name} />
        <Column fill>
          <Text variant="title">{name}</Text>
          <Text isMuted>{subtitle}</Text>
        </Column>
        <Icon name="edit-2" />
      </Row>
    </Card>
  );
}
