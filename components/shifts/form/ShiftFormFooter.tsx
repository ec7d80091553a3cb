import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/use-format';
import { calculatePayCents, convertToDecimal, parseTypedAmount } from '@/shared/rules/money';
import { estimatePaidMinutes } from '@/shared/rules/posting';
import type { ShiftTermsValues } from '@/shared/schemas/postings';

interface ShiftFormFooterProps {
  shiftCount: number;
  submitLabel: string;
  isPending: boolean;
  onSubmit: () => void;
}

/** The live total beside the submit button. Needs a FormProvider above it. */
export function ShiftFormFooter({
  shiftCount,
  submitLabel,
  isPending,
  onSubmit,
}: ShiftFormFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { control } = useFormContext<ShiftTermsValues>();
  const [startTime, endTime, breakMinutes, hourlyRate] = useWatch({
    control,
    name: ['startTime', 'endTime', 'breakMinutes', 'hourlyRate'],
  });
  const paidMinutes = estimatePaidMinutes(startTime, endTime, Number(breakMinutes) || 0);
  const shiftPayCents = calculatePayCents(paidMinutes, parseTypedAmount(hourlyRate) ?? 0);

  return (
    <Row wrap gap="lg">
      <Column>
        <Text variant="caption" isMuted>
          {t('shifts.form.estimatedTotal')}
        </Text>
        <Text variant="title" isTabular>
          {formatMoney(convertToDecimal(shiftCount * shiftPayCents))}
        </Text>
      </Column>
      <Button fill size="large" label={submitLabel} isLoading={isPending} onPress={onSubmit} />
    </Row>
  );
}
