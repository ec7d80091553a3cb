import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/lib/theme/tokens';
import { Column } from './Stack';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="md" style={styles.section}>
      <Text role="heading" variant="overline" isMuted>
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });
