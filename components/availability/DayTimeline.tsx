import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, type ViewStyle } from 'react-native';
import { Card } from '@/components/ui/Card';
import { useFormat } from '@/lib/i18n/use-format';
import { sizes } from '@/lib/theme/tokens';
import { MIN_BLOCK_MINUTES, hasOverlap } from '@/shared/rules/availability';
import type { Interval } from '@/shared/rules/time';
import { countMinutesOnDate, getDaySpan, getTimelineSpan } from '@/shared/rules/timeline';
import type { AvailabilityBlock, AvailabilityCalendar } from '@/shared/schemas/availability';
import { TimelineEntry } from './TimelineEntry';
import { TimelineGrid } from './TimelineGrid';

interface DayTimelineProps extends AvailabilityCalendar {
  /** Every item of `blocks` and `bookings` lies at least partly on this date. */
  date: string;
  onEditBlock: (block: AvailabilityBlock) => void;
}

const DEFAULT_POINTS_PER_MINUTE = 0.45;
/** Slightly over half, which leaves a gap between two entries. */
const SHARED_WIDTH_INSET = '51%';

/** The scale grows until the shortest entry holds its two lines of text. */
function getPointsPerMinute(intervals: Interval[], date: string): number {
  const shortestMinutes = Math.min(
    ...intervals.map((interval) => countMinutesOnDate(interval, date)),
  );
  const requiredScale = sizes.largeControl / Math.max(shortestMinutes, MIN_BLOCK_MINUTES);
  return Math.max(DEFAULT_POINTS_PER_MINUTE, requiredScale) * PixelRatio.getFontScale();
}

/** A block and a booking that overlap share the width, with the block on the left. */
export function DayTimeline({ date, blocks, bookings, onEditBlock }: DayTimelineProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatShortTimeRange } = useFormat();
  const navigation = useNavigation();
  const intervals = [...blocks, ...bookings];
  const span = getTimelineSpan(intervals, date);
  const pointsPerMinute = getPointsPerMinute(intervals, date);

  function getVerticalFrame(interval: Interval): ViewStyle {
    const { startMinute, endMinute } = getDaySpan(interval, date);
    return {
      top: (startMinute - span.startMinute) * pointsPerMinute,
      height: (endMinute - startMinute) * pointsPerMinute - sizes.border,
    };
  }

  function describeBlock({ broadcast, note, repeatsWeekly, startsAt }: AvailabilityBlock): string {
    const weekday = formatDate(startsAt, 'weekday');
    const details = [
      !broadcast && t('availability.notBroadcast'),
      note,
      repeatsWeekly && t('availability.repeatsEvery', { weekday }),
    ];
    return details.filter(Boolean).join(' · ') || t('availability.available');
  }

  return (
    <Card>
      <TimelineGrid span={span} height={(span.endMinute - span.startMinute) * pointsPerMinute}>
        {blocks.map((block) => (
          <TimelineEntry
            key={block.id}
            tone={block.broadcast ? 'info' : 'neutral'}
            title={formatShortTimeRange(block.startsAt, block.endsAt)}
            caption={describeBlock(block)}
            frame={{
              ...getVerticalFrame(block),
              left: 0,
              right: bookings.some((booking) => hasOverlap(booking, block))
                ? SHARED_WIDTH_INSET
                : 0,
            }}
            onPress={() => onEditBlock(block)}
          />
        ))}
        {bookings.map(({ id, officeName, officeInterval, ...interval }) => (
          <TimelineEntry
            key={id}
            tone="success"
            title={formatShortTimeRange(officeInterval.startsAt, officeInterval.endsAt)}
            caption={t('availability.bookedAt', { officeName })}
            frame={{
              ...getVerticalFrame(interval),
              left: blocks.some((block) => hasOverlap(block, interval)) ? SHARED_WIDTH_INSET : 0,
              right: 0,
            }}
            onPress={() => navigation.navigate('BookingDetail', { id })}
          />
        ))}
      </TimelineGrid>
    </Card>
  );
}
