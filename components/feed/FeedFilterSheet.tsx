import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useApiForm } from '@/hooks/api-form';
import { EMPTY_FEED_FILTERS, hasActiveFilters } from '@/hooks/feed-filters';
import { useCandidateProfile } from '@/hooks/user';
import { useFormat } from '@/lib/i18n/use-format';
import { CURRENCY_BY_COUNTRY } from '@/shared/rules/country';
import { feedFiltersSchema, type FeedFilters } from '@/shared/schemas/feed';
import { WeekdaysField } from './WeekdaysField';

interface FeedFilterSheetProps {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
  onClose: () => void;
}

export function FeedFilterSheet({ filters, onChange, onClose }: FeedFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatEditableAmount } = useFormat();
  const navigation = useNavigation();
  const { country } = useCandidateProfile();
  const form = useApiForm({
    schema: feedFiltersSchema,
    defaultValues: { ...filters, minimumRate: formatEditableAmount(filters.minimumRate) },
    action: { run: (values) => applyFilters(feedFiltersSchema.parse(values)), isPending: false },
  });

  function applyFilters(newFilters: FeedFilters): void {
    onChange(newFilters);
    onClose();
  }

  function openSkippedShifts(): void {
    onClose();
    navigation.navigate('SkippedShifts');
  }

  return (
    <Sheet
      title={t('feed.filters.title')}
      body={t('feed.filters.body')}
      onClose={onClose}
      footer={
        <>
          <Button size="large" label={t('feed.filters.apply')} onPress={form.submit} />
          {hasActiveFilters(filters) && (
            <Button
              variant="text"
              label={t('feed.filters.clear')}
              onPress={() => applyFilters(EMPTY_FEED_FILTERS)}
            />
          )}
        </>
      }
    >
      <WeekdaysField control={form.control} />
      <TextField
        control={form.control}
        name="minimumRate"
        label={t('feed.filters.minimumRate')}
        inputMode="decimal"
        suffix={`${CURRENCY_BY_COUNTRY[country]} ${t('common.perHour')}`}
        onSubmitEditing={form.submit}
      />
      <ListGroup>
        <ListRow
          icon="eye-off"
          title={t('feed.skipped.title')}
          subtitle={t('feed.skipped.subtitle')}
          onPress={openSkippedShifts}
        />
      </ListGroup>
    </Sheet>
  );
}
