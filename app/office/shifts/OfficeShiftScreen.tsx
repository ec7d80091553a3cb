import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShiftPayCard } from '@/components/feed/ShiftPayCard';
import { ShiftOfferSection } from '@/components/offers/ShiftOfferSection';
import { BookingSection } from '@/components/shifts/detail/BookingSection';
import { OfficeShiftMenu } from '@/components/shifts/detail/OfficeShiftMenu';
import { ShiftActions } from '@/components/shifts/detail/ShiftActions';
import { ShiftStateBanner } from '@/components/shifts/detail/ShiftStateBanner';
import { ShiftStateBadge } from '@/components/shifts/ShiftStateBadge';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOfficeShift } from '@/hooks/shifts';
import { useResponseTime } from '@/hooks/time';
import { getOfficeShiftState } from '@/shared/rules/attendance';
import type { OfficeShiftDetail } from '@/shared/schemas/shifts';

interface OfficeShiftContentProps {
  shift: OfficeShiftDetail;
  responseTime: Date;
}

function OfficeShiftContent({ shift, responseTime }: OfficeShiftContentProps): ReactNode {
  const { t } = useTranslation();
  const state = getOfficeShiftState(shift, responseTime);
  return (
    <>
      <Row wrap justify="space-between">
        <Text role="heading" variant="screenTitle">
          {t(`common.professions.${shift.profession}`)}
        </Text>
        <ShiftStateBadge state={state} />
      </Row>
      <ShiftStateBanner shift={shift} state={state} />
      <ShiftPayCard shift={shift} />
      {shift.notes !== '' && (
        <Card>
          <Text variant="overline" isMuted>
            {t('shifts.form.notes')}
          </Text>
          <Text>{shift.notes}</Text>
        </Card>
      )}
      {shift.booking && <BookingSection booking={shift.booking} details={shift.candidateDetails} />}
      {shift.status === 'open' && <ShiftOfferSection shift={shift} />}
    </>
  );
}

export function OfficeShiftScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useOfficeShift(route.params.id);
  const responseTime = useResponseTime(query);
  return (
    <Screen
      title={t('shifts.detail.title')}
      actions={query.data && <OfficeShiftMenu shift={query.data} />}
      footer={query.data && <ShiftActions shift={query.data} responseTime={responseTime} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(shift) => <OfficeShiftContent shift={shift} responseTime={responseTime} />}
      </QueryView>
    </Screen>
  );
}
