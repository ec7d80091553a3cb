import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import { radii, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import { HOUR_MS } from '@/shared/rules/time';
import type { Shift } from '@/shared/schemas/shifts';

const SECOND_MS = 1000;

/** "5:12:08" */
function formatElapsedTime(elapsedMs: number): string {
  const minutesAndSeconds = new Date(elapsedMs).toISOString().slice(14, 19);
  return `${Math.floor(elapsedMs / HOUR_MS)}:${minutesAndSeconds}`;
}

function calculateProgressPercent({ startsAt, endsAt }: Shift, nowMs: number): number {
  const fraction = (nowMs - Date.parse(startsAt)) / (Date.parse(endsAt) - Date.parse(startsAt));
  return 100 * Math.min(1, Math.max(0, fraction));
}

/** The time since clock-in, above the progress through the scheduled hours. For a navy card. */
export function ShiftTimer({ shift, clockInAt }: { shift: Shift; clockInAt: string }): ReactNode {
  const colors = useColors();
  const { formatTime } = useFormat();
  const nowMs = useNow(SECOND_MS).getTime();
  return (
    <Column gap="sm">
      <Text role="timer" variant="timer" isTabular>
        {formatElapsedTime(Math.max(0, nowMs - Date.parse(clockInAt)))}
      </Text>
      <View style={[styles.bar, { backgroundColor: colors.brandOverlay }]}>
        <View
          style={[
            styles.bar,
            {
              width: `${calculateProgressPercent(shift, nowMs)}%`,
              backgroundColor: colors.brandAccent,
            },
          ]}
        />
      </View>
      <Row justify="space-between">
        {[shift.startsAt, shift.endsAt].map((timestamp) => (
          <Text key={timestamp} variant="caption" isMuted>
            {formatTime(timestamp)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.sm, borderRadius: radii.full } });
