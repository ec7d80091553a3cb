import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { useOpenOfferForm } from '@/hooks/offers';
import { useFormat } from '@/lib/i18n/use-format';
import type { CandidateSummary } from '@/shared/schemas/profiles';
import type { Shift } from '@/shared/schemas/shifts';

interface LastShiftCardProps {
  candidate: CandidateSummary;
  lastShift: Shift;
}

export function LastShiftCard({ candidate, lastShift }: LastShiftCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHourlyRate, formatTimeRange } = useFormat();
  const openOfferForm = useOpenOfferForm();
  const rate = formatHourlyRate(lastShift.hourlyRate);
  return (
    <Card gap="md">
      <CardHeader
        title={formatDate(lastShift.startsAt, 'withYear')}
        subtitle={`${formatTimeRange(lastShift.startsAt, lastShift.endsAt)} · ${rate}`}
      />
      <Button
        variant="tonal"
        icon="repeat"
        label={t('favorites.bookAgain')}
        onPress={() => openOfferForm(candidate, { lastShift })}
      />
    </Card>
  );
}
