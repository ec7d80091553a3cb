import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import {
  CHART_PERIOD_COUNT,
  getChartEndOffset,
  getPeriod,
  listChartPeriods,
  type PeriodUnit,
} from '@/shared/rules/earnings-periods';
import type { Earnings } from '@/shared/schemas/earnings';
import { EarningsChart } from './EarningsChart';
import { EarningsTotals } from './EarningsTotals';
import { formatPeriod } from './format-period';

interface EarningsCardProps {
  /** While it is undefined, the chart keeps its shape with empty bars. */
  earnings: Earnings | undefined;
  unit: PeriodUnit;
  /** The selected period: 0 is the current one, -1 the one before it. */
  offset: number;
  onOffsetChange: (offset: number) => void;
}

export function EarningsCard({
  earnings,
  unit,
  offset,
  onOffsetChange,
}: EarningsCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const endOffset = getChartEndOffset(offset);
  const startOffset = endOffset + 1 - CHART_PERIOD_COUNT;
  const selectedIndex = offset - startOffset;
  const emptyPeriods = listChartPeriods(unit, getPeriod(unit, today, endOffset).startDate).map(
    (period) => ({ ...period, totals: [] }),
  );
  const hasEarlierPage = earnings?.hasEarlierEntries ?? false;
  const hasLaterPage = endOffset < 0;

  return (
    <Card variant="brand">
      <Text variant="overline" isMuted>
        {formatPeriod(format, unit, getPeriod(unit, today, offset)).title}
      </Text>
      <EarningsTotals totals={earnings?.periods[selectedIndex]?.totals} />
      <EarningsChart
        unit={unit}
        periods={earnings?.periods ?? emptyPeriods}
        selectedIndex={selectedIndex}
        onSelect={(index) => onOffsetChange(startOffset + index)}
      />
      {(hasEarlierPage || hasLaterPage) && (
        <Row>
          <Column fill align="flex-start">
            {hasEarlierPage && (
              <Button
                variant="text"
                icon="chevron-left"
                label={t('earnings.earlier')}
                onPress={() => onOffsetChange(startOffset - 1)}
              />
            )}
          </Column>
          {hasLaterPage && (
            <Button
              variant="text"
              icon="chevron-right"
              label={t('earnings.later')}
              onPress={() => onOffsetChange(endOffset + CHART_PERIOD_COUNT)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
