import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AvailableBlockCard } from '@/components/candidates/AvailableBlockCard';
import { SearchFilters } from '@/components/candidates/SearchFilters';
import { OfferSheet } from '@/components/offers/OfferSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useSearchRadiusText } from '@/hooks/availability';
import { useAvailableBlocks } from '@/hooks/candidates';
import { useToday } from '@/hooks/time';
import type { Profession } from '@/shared/enums';
import { addDays } from '@/shared/rules/calendar';
import type { AvailableBlock } from '@/shared/schemas/availability';

export function CandidatesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const distance = useSearchRadiusText();
  const [profession, setProfession] = useState<Profession>('hygienist');
  const [selectedDate, setSelectedDate] = useState(addDays(today, 1));
  const [blockToOffer, setBlockToOffer] = useState<AvailableBlock>();
  // The screen can stay mounted past the end of the selected date.
  const date = selectedDate < today ? today : selectedDate;
  const blockList = useAvailableBlocks(profession, date);

  return (
    <Screen
      overline={t('availability.search.overline', { distance })}
      title={t('common.tabs.Candidates')}
      actions={
        <IconButton
          icon="heart"
          label={t('favorites.title')}
          onPress={() => navigation.navigate('Favorites')}
        />
      }
      isScrollable={false}
    >
      <PagedList
        list={blockList}
        skeleton="rows"
        header={
          <SearchFilters
            profession={profession}
            date={date}
            onSelectProfession={setProfession}
            onSelectDate={setSelectedDate}
          />
        }
        renderItem={(block) => (
          <AvailableBlockCard
            block={block}
            listDate={date}
            onOffer={() => setBlockToOffer(block)}
          />
        )}
        emptyState={
          <EmptyState
            icons={['users', 'calendar', 'radio']}
            title={t('availability.search.emptyTitle')}
            body={t('availability.search.emptyBody')}
            action={{
              label: t('availability.search.emptyAction'),
              onPress: () => navigation.navigate('PostShift', { prefill: { profession, date } }),
            }}
          />
        }
      />
      {blockToOffer && (
        <OfferSheet
          candidate={blockToOffer.candidate}
          block={blockToOffer}
          onClose={() => setBlockToOffer(undefined)}
        />
      )}
    </Screen>
  );
}
