import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/form/Field';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import type { JobFilters } from '@/hooks/jobs';
import { useProfessionOptions } from '@/hooks/professions';
import { useCandidateProfile } from '@/hooks/user';

const RADIUS_CHOICES = [10, 25, 50, 100, 150];

interface JobFilterSheetProps {
  filters: JobFilters;
  onChange: (filters: JobFilters) => void;
  onClose: () => void;
}

export function JobFilterSheet({ filters, onChange, onClose }: JobFilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const profile = useCandidateProfile();
  const professionOptions = useProfessionOptions();
  const radiusOptions = [...new Set([...RADIUS_CHOICES, profile.radius])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: `${value} ${profile.radiusUnit}` }));

  return (
    <Sheet
      title={t('jobs.feed.filters')}
      onClose={onClose}
      footer={
        <>
          <Button size="large" label={t('jobs.feed.showJobs')} onPress={onClose} />
          <Button variant="text" label={t('jobs.feed.reset')} onPress={() => onChange({})} />
        </>
      }
    >
      <Field label={t('jobs.fields.profession')}>
        <ChipGroup
          options={professionOptions}
          value={filters.profession ?? profile.profession}
          onChange={(profession) => onChange({ ...filters, profession })}
        />
      </Field>
      <Field label={t('jobs.fields.distance')}>
        <ChipGroup
          options={radiusOptions}
          value={filters.radius ?? profile.radius}
          onChange={(radius) => onChange({ ...filters, radius })}
        />
      </Field>
    </Sheet>
  );
}
