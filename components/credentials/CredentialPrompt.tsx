import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCredentialGaps } from '@/hooks/credentials';
import { findPrimaryGap } from '@/shared/rules/credentials';
import { CredentialGapRow } from './CredentialGapRow';

/** Renders nothing once the candidate has a valid license and CPR card. */
export function CredentialPrompt(): ReactNode {
  const { t } = useTranslation();
  const gaps = useCredentialGaps() ?? [];
  const primaryGap = findPrimaryGap(gaps);
  if (!primaryGap) return null;

  return (
    <Card padding="none" gap="none">
      <Column gap="xxs" padding="lg">
        <Text variant="overline" isMuted>
          {t('credentials.prompt.overline')}
        </Text>
        <Text role="heading" variant="title">
          {t(`credentials.prompt.${primaryGap.reason}`)}
        </Text>
      </Column>
      {gaps.map((gap) => (
        <Fragment key={gap.type}>
          <Divider />
          <CredentialGapRow gap={gap} />
        </Fragment>
      ))}
    </Card>
  );
}
