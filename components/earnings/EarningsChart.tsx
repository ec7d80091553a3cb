import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/lib/i18n/use-format';
import { radii, spacing } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import type { PeriodUnit } from '@/shared/rules/earnings-periods';
import type { EarningsPeriod } from '@/shared/schemas/earnings';
import { formatPeriod } from './format-period';

interface EarningsChartProps {
  unit: PeriodUnit;
  periods: EarningsPeriod[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

const MAX_BAR_HEIGHT = 96;

/** Each bar selects its period. Currencies cannot be added, so with two the bars show hours. */
export function EarningsChart({
  unit,
  periods,
  selectedIndex,
  onSelect,
}: EarningsChartProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const format = useFormat();
  const currencies = periods.flatMap(({ totals }) => totals.map(({ currency }) => currency));
  const hasSeveralCurrencies = new Set(currencies).size > 1;

  function getValue({ totals }: EarningsPeriod): number {
    if (!hasSeveralCurrencies) return Number(totals[0]?.pay ?? 0);
    return totals.reduce((sum, { workedMinutes }) => sum + workedMinutes, 0);
  }

  const maxValue = Math.max(1, ...periods.map(getValue));
  return (
    <Column>
      <Row role="tablist" gap="none" align="flex-start" style={styles.chart}>
        {periods.map((period, index) => {
          const isSelected = index === selectedIndex;
          const { title, barLabel } = formatPeriod(format, unit, period);
          const amounts = period.totals.map(
            ({ pay, currency }) => `${format.formatMoney(pay)} ${currency}`,
          );
          const barStyle = {
            height: (getValue(period) / maxValue) * MAX_BAR_HEIGHT,
            backgroundColor: isSelected ? colors.brandAccent : colors.brandOverlay,
          };
          return (
            <Touchable
              key={period.startDate}
              role="tab"
              aria-selected={isSelected}
              aria-label={[title, ...amounts].join(', ')}
              onPress={() => onSelect(index)}
              style={styles.column}
            >
              <View style={styles.track}>
                <View style={[styles.bar, barStyle]} />
              </View>
              <Text variant="tab" isMuted={!isSelected} align="center" maxFontSizeMultiplier={1.5}>
                {barLabel}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      {hasSeveralCurrencies && (
        <Text variant="caption" isMuted align="center">
          {t('earnings.barsShowHours')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps six columns at 44 pt each on a 320 pt phone.
  chart: { marginHorizontal: -spacing.sm },
  column: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { width: spacing.xxl, minHeight: spacing.xs, borderRadius: spacing.sm },
});
