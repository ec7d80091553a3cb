import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useOfferShift } from '@/hooks/offers';
import { useFormat } from '@/lib/i18n/use-format';
import { subtractIntervals } from '@/shared/rules/availability';
import type { Interval } from '@/shared/rules/time';
import type { CandidateSummary } from '@/shared/schemas/profiles';
import type { Shift } from '@/shared/schemas/shifts';

interface OfferProps {
  candidate: CandidateSummary;
  onOffered: () => void;
}

function ShiftRow({
  shift,
  isCovered,
  candidate,
  onOffered,
}: OfferProps & { shift: Shift; isCovered: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHourlyRate, formatShortTimeRange } = useFormat();
  const offerShift = useOfferShift(shift.id, candidate);
  const rate = formatHourlyRate(shift.hourlyRate);
  const terms = `${formatShortTimeRange(shift.startsAt, shift.endsAt)} · ${rate}`;
  const title = formatDate(shift.startsAt, 'medium');

  if (shift.offeredToId === candidate.id) {
    return (
      <ListRow
        icon="send"
        tone="info"
        title={title}
        subtitle={`${terms}\n${t('offers.pending.status')}`}
      />
    );
  }
  return (
    <ListRow
      icon={isCovered ? 'check' : 'calendar'}
      tone={isCovered ? 'success' : 'neutral'}
      title={title}
      subtitle={isCovered ? `${terms}\n${t('offers.sheet.fitsAvailability')}` : terms}
      trailing={
        <Button
          variant="tonal"
          label={t('offers.send')}
          isLoading={offerShift.isPending}
          onPress={() => offerShift.run(undefined, { onSuccess: onOffered })}
        />
      }
    />
  );
}

/** The open shifts that are, or can be, offered to `candidate`. Those inside `freeIntervals` come first. */
export function OfferableShiftList({
  openShifts,
  freeIntervals,
  candidate,
  onOffered,
}: OfferProps & { openShifts: Shift[]; freeIntervals: Interval[] }): ReactNode {
  const { t } = useTranslation();
  const rows = openShifts
    .filter(({ profession }) => profession === candidate.profession)
    .filter(({ offeredToId }) => offeredToId === null || offeredToId === candidate.id)
    .map((shift) => ({ shift, isCovered: subtractIntervals(shift, freeIntervals).length === 0 }))
    .sort((first, second) => Number(second.isCovered) - Number(first.isCovered));
  if (rows.length === 0) return <Text isMuted>{t('offers.sheet.noOpenShifts')}</Text>;

  return (
    <>
      <ListGroup>
        {rows.map((row) => (
          <ShiftRow key={row.shift.id} {...row} candidate={candidate} onOffered={onOffered} />
        ))}
      </ListGroup>
      <Text variant="caption" isMuted>
        {t('offers.sheet.openShiftsHint')}
      </Text>
    </>
  );
}
