import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { TextInput } from '@/components/form/TextInput';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { EMPTY_FEED_FILTERS, hasActiveFilters, type FeedFilters } from '@/hooks/feed-filters';
import { useCandidateProfile } from '@/hooks/user';
import { translateError } from '@/lib/i18n';
import { CURRENCY_BY_COUNTRY } from '@/shared/rules/country';
import { convertToDecimal } from '@/shared/rules/money';
import { ISO_WEEKDAYS, feedQuerySchema } from '@/shared/schemas/feed';
import { getFieldErrors, type ErrorDetail } from '@/shared/schemas/field-errors';
import { useFormatWeekday } from './use-format-weekday';

interface FeedFilterSheetProps {
  filters: FeedFilters;
  onChange: (filters: FeedFilters) => void;
  onClose: () => void;
}

/** Seven chips do not fit one row, and four fit a 320 pt screen. */
const WEEKDAY_ROWS = [ISO_WEEKDAYS.slice(0, 4), ISO_WEEKDAYS.slice(4)];

export function FeedFilterSheet({ filters, onChange, onClose }: FeedFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatWeekday = useFormatWeekday();
  const { country } = useCandidateProfile();
  const [weekdays, setWeekdays] = useState(filters.weekdays);
  const [rateText, setRateText] = useState(filters.minimumRate);
  const [rateError, setRateError] = useState<ErrorDetail>();
  const [hasRateFocus, setHasRateFocus] = useState(false);

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter((selectedWeekday) => selectedWeekday !== weekday);
    setWeekdays(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday].sort());
  }

  function applyFilters(newFilters: FeedFilters): void {
    onChange(newFilters);
    onClose();
  }

  function submitFilters(): void {
    const { data, error } = feedQuerySchema.safeParse({
      minimumRate: rateText.trim() || undefined,
    });
    if (error) setRateError(getFieldErrors(error).minimumRate);
    else
      applyFilters({
        weekdays,
        minimumRate: data.minimumRate ? convertToDecimal(data.minimumRate) : '',
      });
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
          <Button size="large" label={t('feed.filters.apply')} onPress={submitFilters} />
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
      <Field label={t('feed.filters.weekdays')} hint={t('feed.filters.weekdaysHint')}>
        {WEEKDAY_ROWS.map((rowWeekdays) => (
          <Row key={rowWeekdays.join()} wrap>
            {rowWeekdays.map((weekday) => (
              <Chip
                key={weekday}
                label={formatWeekday(weekday)}
                isSelected={weekdays.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </Row>
        ))}
      </Field>
      <Field
        label={t('feed.filters.minimumRate')}
        error={rateError && translateError(rateError)}
        hasFocus={hasRateFocus}
      >
        <TextInput
          label={t('feed.filters.minimumRate')}
          inputMode="decimal"
          suffix={CURRENCY_BY_COUNTRY[country]}
          value={rateText}
          hasError={rateError !== undefined}
          onChangeText={(text) => {
            setRateText(text);
            setRateError(undefined);
          }}
          onFocus={() => setHasRateFocus(true)}
          onBlur={() => setHasRateFocus(false)}
          onSubmitEditing={submitFilters}
        />
      </Field>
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
