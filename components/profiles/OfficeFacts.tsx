import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import type { Office } from '@/shared/schemas/profiles';

export function hasOfficeFacts(office: Office): boolean {
  const { software, parking, dressCode, minutesPerPatient, paymentMethod, paymentTiming } = office;
  return [software, parking, dressCode, minutesPerPatient, paymentMethod, paymentTiming].some(
    Boolean,
  );
}

/** A badge for each practice detail that the office has filled in. */
export function OfficeFacts({ office }: { office: Office }): ReactNode {
  const { t } = useTranslation();
  const { software, parking, dressCode, minutesPerPatient, paymentMethod, paymentTiming } = office;
  if (!hasOfficeFacts(office)) return null;

  return (
    <Row wrap>
      {software !== null && <Badge icon="monitor" label={software} />}
      {parking !== null && <Badge icon="truck" label={t(`profiles.facts.parking.${parking}`)} />}
      {dressCode !== null && <Badge icon="user" label={dressCode} />}
      {minutesPerPatient !== null && (
        <Badge
          icon="clock"
          label={t('profiles.facts.minutesPerPatient', { minutes: minutesPerPatient })}
        />
      )}
      {paymentTiming !== null && (
        <Badge icon="dollar-sign" label={t(`profiles.facts.paymentTiming.${paymentTiming}`)} />
      )}
      {paymentMethod !== null && (
        <Badge icon="credit-card" label={t(`profiles.facts.paymentMethod.${paymentMethod}`)} />
      )}
    </Row>
  );
}
