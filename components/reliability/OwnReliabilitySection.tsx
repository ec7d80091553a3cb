import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { useOwnReliability } from '@/hooks/reliability';
import { CandidateReliabilityCard } from './CandidateReliabilityCard';

/** The signed-in candidate's record, as offices see it. */
export function OwnReliabilitySection(): ReactNode {
  const { t } = useTranslation();
  const reliability = useOwnReliability().data;
  if (!reliability) return null;

  return (
    <Section title={t('reliability.ownTitle')}>
      <CandidateReliabilityCard reliability={reliability} />
    </Section>
  );
}
