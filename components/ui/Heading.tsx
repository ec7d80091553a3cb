import type { ReactNode } from 'react';
import { Column } from './Stack';
import { Text } from './Text';

interface HeadingProps {
  overline?: string;
  title: string;
  body?: string;
}

export function Heading({ overline, title, body }: HeadingProps): ReactNode {
  return (
    <Column gap={body ? 'sm' : 'none'}>
      {Boolean(overline) && (
        <Text variant="overline" isMuted numberOfLines={2}>
          {overline}
        </Text>
      )}
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      {Boolean(body) && (
        <Text variant="input" isMuted>
          {body}
        </Text>
      )}
    </Column>
  );
}
