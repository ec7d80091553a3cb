import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatFreeTimes } from '@/components/candidates/use-format-free-times';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useOpenOfferForm } from '@/hooks/offers';
import { useOfficeShifts } from '@/hooks/shifts';
import { useFormat } from '@/lib/i18n/use-format';
import type { AvailableBlock } from '@/shared/schemas/availability';
import type { CandidateSummary } from '@/shared/schemas/profiles';
import { OfferableShiftList } from './OfferableShiftList';
import { ShowMoreButton } from './ShowMoreButton';

interface OfferSheetProps {
  candidate: CandidateSummary;
  block?: AvailableBlock;
  onClose: () => void;
}

/** Offers `candidate` a new shift, prefilled from `block`, or one of the office's open shifts. */
export function OfferSheet({ candidate, block, onClose }: OfferSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const formatFreeTimes = useFormatFreeTimes();
  const openOfferForm = useOpenOfferForm();
  const openShiftList = useOfficeShifts(['open']);
  const { name } = candidate;

  function createShift(): void {
    onClose();
    openOfferForm(candidate, { block });
  }

  return (
    <Sheet
      title={t('offers.sheet.title', { name })}
      body={
        block &&
        t('offers.sheet.availability', {
          date: formatDate(block.startsAt, 'medium'),
          times: formatFreeTimes(block),
        })
      }
      onClose={onClose}
      footer={<Button variant="text" label={t('common.cancel')} onPress={onClose} />}
    >
      <ListGroup>
        <ListRow
          icon="plus"
          tone="info"
          title={t('offers.sheet.newShift')}
          subtitle={t('offers.sheet.newShiftHint', { name })}
          onPress={createShift}
        />
      </ListGroup>
      <Section title={t('offers.sheet.openShifts')}>
        <QueryView query={openShiftList} skeleton="rows">
          {(openShifts) => (
            <OfferableShiftList
              openShifts={openShifts}
              freeIntervals={block?.freeIntervals ?? []}
              candidate={candidate}
              onOffered={onClose}
            />
          )}
        </QueryView>
        <ShowMoreButton list={openShiftList} />
      </Section>
    </Sheet>
  );
}
