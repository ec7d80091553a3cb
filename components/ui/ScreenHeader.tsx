import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '@/lib/theme/tokens';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** Gives the large header of a tab, without a back button. */
  overline?: string;
  /** IconButtons at the right edge. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, overline, actions, onBack }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (overline !== undefined) {
    return (
      <Row style={styles.header}>
        <Column fill>
          <Heading overline={overline} title={title} />
        </Column>
        {actions}
      </Row>
    );
  }
  return (
    <Row style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <Column fill>
        <Text
          role="heading"
          variant="title"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
      </Column>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  actions: { minWidth: sizes.touchTarget },
});
