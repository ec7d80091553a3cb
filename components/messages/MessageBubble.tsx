import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormatRelativeDay } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import { radii, sizes, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import type { Message } from '@/shared/schemas/messages';

export function MessageBubble({
  message: { text, isOwn, createdAt },
}: {
  message: Message;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatTime } = useFormat();
  const formatRelativeDay = useFormatRelativeDay();
  const time = `${formatRelativeDay(createdAt)}, ${formatTime(createdAt)}`;
  return (
    <Column accessible gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <View
        style={[
          styles.bubble,
          isOwn
            ? [styles.ownBubble, { backgroundColor: colors.primary, borderColor: colors.primary }]
            : [
                styles.receivedBubble,
                { backgroundColor: colors.surface, borderColor: colors.cardBorder },
              ],
        ]}
      >
        <Text selectable variant="input" color={isOwn ? 'onPrimary' : 'onSurface'}>
          {text}
        </Text>
      </View>
      <Text variant="caption" isMuted>
        {isOwn ? `${t('messages.you')} · ${time}` : time}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.brandCard,
    borderWidth: sizes.border,
  },
  ownBubble: { borderBottomRightRadius: spacing.xs },
  receivedBubble: { borderBottomLeftRadius: spacing.xs },
});
