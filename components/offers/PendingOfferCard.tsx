import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Text } from '@/components/ui/Text';
import { useWithdrawOffer } from '@/hooks/offers';
import { useFormat } from '@/lib/i18n/use-format';
import type { OfficeShift } from '@/shared/schemas/shifts';

interface PendingOfferCardProps {
  shift: OfficeShift;
  candidateName: string;
}

export function PendingOfferCard({ shift, candidateName }: PendingOfferCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const withdrawOffer = useWithdrawOffer(shift.id);

  function confirmWithdrawal(): void {
    withdrawOffer.confirmAndRun({
      title: t('offers.withdraw.title', { name: candidateName }),
      body: t('offers.withdraw.body'),
      confirmLabel: t('offers.withdraw.confirm'),
      isDestructive: true,
    });
  }

  return (
    <Card tone="info" gap="md">
      <CardHeader
        leading={<Avatar name={candidateName} />}
        title={candidateName}
        subtitle={t('offers.pending.status')}
      />
      <Text isMuted>
        {shift.privateUntil === null
          ? t('offers.pending.publicBody')
          : t('offers.pending.privateBody', { time: formatTime(shift.privateUntil) })}
      </Text>
      <Button
        variant="secondary"
        label={t('offers.withdraw.action')}
        isLoading={withdrawOffer.isPending}
        onPress={confirmWithdrawal}
      />
    </Card>
  );
}
