import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './Stack';
import { Text } from './Text';

/** A labelled value. Several in a wrapping Row share its width. */
export function Stat({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column gap="xxs" style={styles.stat}>
      <Text variant="caption" isMuted>
        {label}
      </Text>
      <Text variant="cardTitle">{value}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, maxWidth: '100%' } });
