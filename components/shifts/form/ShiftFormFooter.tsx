import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useShiftSummary } from '@/hooks/shifts';
import { useToday } from '@/hooks/time';
import { useFormat } from '@/lib/i18n/use-format';
import { calculatePayCents, convertToDecimal, parseTypedAmount } from '@/shared/rules/money';
import { estimatePaidMinutes } from '@/shared/rules/posting';
import type { ShiftTermsValues } from '@/shared/schemas/postings';

interface ShiftFormFooterProps {
  dates: string[];
  submitLabel: string;
  isPending: boolean;
  onSubmit: () => void;
}

/** Until a date is selected, the total is that of one shift today. */
function useEstimatedTotal(dates: string[]): string {
  const today = useToday();
  const offsetTransitions = useShiftSummary().data?.offsetTransitions ?? [];
  const { control } = useFormContext<ShiftTermsValues>();
  const [startTime, endTime, breakMinutes, hourlyRate] = useWatch({
    control,
    name: ['startTime', 'endTime', 'breakMinutes', 'hourlyRate'],
  });
  const times = { startTime, endTime, breakMinutes: Number(breakMinutes) || 0 };
  const hourlyRateCents = parseTypedAmount(hourlyRate) ?? 0;

  const totalCents = (dates.length > 0 ? dates : [today])
    .map((date) => estimatePaidMinutes({ ...times, date }, offsetTransitions))
    .reduce((sum, paidMinutes) => sum + calculatePayCents(paidMinutes, hourlyRateCents), 0);
  return convertToDecimal(totalCents);
}

/** The live total beside the submit button. Needs a FormProvider above it. */
export function ShiftFormFooter({
  dates,
  submitLabel,
  isPending,
  onSubmit,
}: ShiftFormFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const estimatedTotal = useEstimatedTotal(dates);

  return (
    <Row wrap gap="lg">
      <Column>
        <Text variant="caption" isMuted>
          {t('feed.detail.estimatedTotal')}
        </Text>
        <Text variant="title" isTabular>
          {formatMoney(estimatedTotal)}
        </Text>
      </Column>
      <Button fill size="large" label={submitLabel} isLoading={isPending} onPress={onSubmit} />
    </Row>
  );
}
