import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { MIN_RELIABILITY_SHIFT_COUNT } from '@/shared/rules/reliability';

interface ReliabilityCardProps {
  title: string;
  isNew: boolean;
  metrics: { icon: IconName; label: string; definition: string; value: string }[];
}

/** A record's figures. A tap opens their definitions. */
export function ReliabilityCard({ title, isNew, metrics }: ReliabilityCardProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <Card gap="md" onPress={() => setIsSheetOpen(true)}>
        <Row wrap justify="space-between">
          <Text variant="overline" isMuted>
            {title}
          </Text>
          <Row gap="xs">
            <Icon name="info" size="small" color="info" />
            <Text variant="badge" color="info">
              {t('reliability.explain')}
            </Text>
          </Row>
        </Row>
        {isNew ? (
          <Row gap="md">
            <Badge icon="star" label={t('reliability.new')} />
            <Text isMuted>{t('reliability.newBody', { count: MIN_RELIABILITY_SHIFT_COUNT })}</Text>
          </Row>
        ) : (
          <Row wrap align="flex-start">
            {metrics.map(({ label, value }) => (
              <Stat key={label} label={label} value={value} />
            ))}
          </Row>
        )}
      </Card>
      {isSheetOpen && (
        <Sheet
          title={t('reliability.explain')}
          body={t('reliability.explanation', { count: MIN_RELIABILITY_SHIFT_COUNT })}
          onClose={closeSheet}
          footer={<Button size="large" label={t('common.done')} onPress={closeSheet} />}
        >
          <ListGroup>
            {metrics.map(({ icon, label, definition }) => (
              <ListRow key={label} icon={icon} title={label} subtitle={definition} />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
