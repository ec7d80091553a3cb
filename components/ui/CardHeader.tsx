import type { ReactNode } from 'react';
import { Column, Row, TextColumn } from './Stack';
import { Text } from './Text';

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** A badge or an amount. It moves under the title when both do not fit on a line. */
  trailing?: ReactNode;
}

export function CardHeader({ title, subtitle, leading, trailing }: CardHeaderProps): ReactNode {
  return (
    <Row gap="md">
      {leading}
      <Column fill>
        <Row wrap gap="xs" align="flex-start">
          <TextColumn>
            <Text variant="cardTitle">{title}</Text>
          </TextColumn>
          {trailing}
        </Row>
        {Boolean(subtitle) && <Text isMuted>{subtitle}</Text>}
      </Column>
    </Row>
  );
}
