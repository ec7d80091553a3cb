import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NextShiftCard } from '@/components/bookings/NextShiftCard';
import { CredentialPrompt } from '@/components/credentials/CredentialPrompt';
import { AcceptOutcomeOverlay, type AcceptOutcome } from '@/components/feed/AcceptOutcomeOverlay';
import { ActiveFiltersBanner } from '@/components/feed/ActiveFiltersBanner';
import { FeedEmptyState } from '@/components/feed/FeedEmptyState';
import { FeedFilterSheet } from '@/components/feed/FeedFilterSheet';
import { FeedShiftActions } from '@/components/feed/FeedShiftActions';
import { FeedShiftCard } from '@/components/feed/FeedShiftCard';
import { LaterOffersBanner } from '@/components/feed/LaterOffersBanner';
import { SwipeToSkip } from '@/components/feed/SwipeToSkip';
import { InboxButton } from '@/components/notifications/InboxButton';
import { PushPermissionBanner } from '@/components/notifications/PushPermissionBanner';
import { DeletionBanner } from '@/components/privacy/DeletionBanner';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useShiftFeed } from '@/hooks/feed';
import { EMPTY_FEED_FILTERS, hasActiveFilters, useFeedFilters } from '@/hooks/feed-filters';
import { useCandidateProfile } from '@/hooks/user';
import { getLocalDate } from '@/shared/rules/calendar';
import type { FeedShift } from '@/shared/schemas/feed';

export function ShiftFeedScreen(): ReactNode {
  const { t } = useTranslation();
  const { profession, radius, radiusUnit: unit, alertsOn } = useCandidateProfile();
  const [storedFilters, setFilters] = useFeedFilters();
  const feed = useShiftFeed(storedFilters);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [outcome, setOutcome] = useState<AcceptOutcome>();
  const filters = storedFilters ?? EMPTY_FEED_FILTERS;
  const isFiltered = hasActiveFilters(filters);

  function getDayCaption(_date: string, dayShifts: FeedShift[]): string | undefined {
    const mayContinueOnNextPage = feed.hasNextPage && dayShifts.at(-1) === feed.data?.at(-1);
    return mayContinueOnNextPage ? undefined : t('feed.shiftCount', { count: dayShifts.length });
  }

  return (
    <Screen
      overline={t('feed.overline', {
        profession: t(`common.shortProfessions.${profession}`),
        radius,
        unit,
      })}
      title={t('common.tabs.ShiftFeed')}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="sliders"
            label={t('feed.filters.title')}
            isActive={isFiltered}
            onPress={() => setIsFilterSheetOpen(true)}
          />
          <InboxButton />
        </>
      }
    >
      <PagedList
        list={feed}
        header={
          <>
            <DeletionBanner />
            <NextShiftCard />
            <CredentialPrompt />
            {alertsOn && <PushPermissionBanner />}
            <LaterOffersBanner feed={feed} />
            <ActiveFiltersBanner filters={filters} onPress={() => setIsFilterSheetOpen(true)} />
          </>
        }
        getDate={(shift) => getLocalDate(shift.startsAt)}
        getDayCaption={getDayCaption}
        renderItem={(shift) => (
          <SwipeToSkip shift={shift}>
            <FeedShiftCard
              shift={shift}
              footer={<FeedShiftActions shift={shift} onOutcome={setOutcome} />}
            />
          </SwipeToSkip>
        )}
        emptyState={
          <FeedEmptyState
            isFiltered={isFiltered}
            onClearFilters={() => setFilters(EMPTY_FEED_FILTERS)}
          />
        }
      />
      {isFilterSheetOpen && (
        <FeedFilterSheet
          filters={filters}
          onChange={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
      {outcome && <AcceptOutcomeOverlay outcome={outcome} onClose={() => setOutcome(undefined)} />}
    </Screen>
  );
}
