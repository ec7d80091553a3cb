import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAcceptPosting } from '@/hooks/feed';
import { useIsOnline } from '@/hooks/network';
import { useFormat } from '@/lib/i18n/use-format';
import type { AcceptResult, FeedShift, FeedShiftDetail } from '@/shared/schemas/feed';
import type { AcceptOutcome } from './AcceptOutcomeOverlay';

interface PostingDatesProps {
  shift: FeedShiftDetail;
  onOutcome: (outcome: AcceptOutcome) => void;
}

function DateRow({ shift }: { shift: FeedShift }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatShortTimeRange } = useFormat();
  const navigation = useNavigation();
  const timeRange = formatShortTimeRange(shift.startsAt, shift.endsAt);
  return (
    <ListRow
      icon={shift.hasConflict ? 'alert-triangle' : 'calendar'}
      tone={shift.hasConflict ? 'warning' : 'info'}
      title={formatDate(shift.startsAt, 'medium')}
      subtitle={shift.hasConflict ? `${timeRange}\n${t('feed.badges.conflict')}` : timeRange}
      value={formatMoney(shift.estimatedTotal)}
      onPress={() => navigation.dispatch(StackActions.push('ShiftDetail', { id: shift.id }))}
    />
  );
}

/** The posting's other open dates, with a button that accepts every open date. */
export function PostingDates({ shift, onOutcome }: PostingDatesProps): ReactNode {
  const { t } = useTranslation();
  const acceptPosting = useAcceptPosting(shift.postingId);
  const isOnline = useIsOnline();
  if (shift.otherDates.length === 0) return null;

  const openShifts = [shift, ...shift.otherDates]
    .filter(({ status }) => status === 'open')
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));

  function showResults(results: AcceptResult[]): void {
    const areCredentialsNeeded = results.every(({ error }) => error?.code === 'credentials_needed');
    onOutcome(
      areCredentialsNeeded
        ? { type: 'credentials_needed', shift: openShifts[0] ?? shift }
        : { type: 'posting_results', shifts: openShifts, results },
    );
  }

  return (
    <Section title={t('feed.posting.otherDates')}>
      <ListGroup>
        {shift.otherDates.map((otherShift) => (
          <DateRow key={otherShift.id} shift={otherShift} />
        ))}
      </ListGroup>
      {openShifts.length > 1 && (
        <Button
          variant="secondary"
          icon="check-circle"
          label={t('feed.posting.acceptAll', { count: openShifts.length })}
          isDisabled={!isOnline}
          isLoading={acceptPosting.isPending}
          onPress={() =>
            acceptPosting.run(openShifts, { onSuccess: ({ items }) => showResults(items) })
          }
        />
      )}
    </Section>
  );
}
