import type { ReactNode } from 'react';
import { Button } from './Button';
import { Illustration, type IllustrationProps } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps extends IllustrationProps {
  title: string;
  body: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icons, tone, title, body, action }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap="md" padding="xl">
      <Illustration icons={icons} tone={tone} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text isMuted align="center">
        {body}
      </Text>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}
