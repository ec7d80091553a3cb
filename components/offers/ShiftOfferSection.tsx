import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AvailableBlockCard } from '@/components/candidates/AvailableBlockCard';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useShiftAvailability } from '@/hooks/candidates';
import { useOfferShift } from '@/hooks/offers';
import type { AvailableBlock } from '@/shared/schemas/availability';
import type { OfficeShift } from '@/shared/schemas/shifts';
import { PendingOfferCard } from './PendingOfferCard';
import { ShowMoreButton } from './ShowMoreButton';

function ShiftCandidateCard({
  shiftId,
  block,
}: {
  shiftId: string;
  block: AvailableBlock;
}): ReactNode {
  const offerShift = useOfferShift(shiftId, block.candidate);
  return (
    <AvailableBlockCard block={block} isOffering={offerShift.isPending} onOffer={offerShift.run} />
  );
}

function ShiftCandidateList({ shift }: { shift: OfficeShift }): ReactNode {
  const { t } = useTranslation();
  const blockList = useShiftAvailability(shift.id);
  const blocks = blockList.data?.filter(({ candidateId }) => candidateId !== shift.declinedBy?.id);
  return (
    <Section title={t('offers.availableCandidates')}>
      {blocks === undefined && <QueryFallback query={blockList} skeleton="rows" />}
      {blocks?.length === 0 && (
        <ListGroup>
          <ListRow
            icon="users"
            title={t('offers.noCandidatesTitle')}
            subtitle={t('offers.noCandidatesBody')}
          />
        </ListGroup>
      )}
      {blocks?.map((block) => (
        <ShiftCandidateCard key={block.id} shiftId={shift.id} block={block} />
      ))}
      <ShowMoreButton list={blockList} />
    </Section>
  );
}

/** For an open shift: its pending offer, or the last outcome and the candidates who are free for it. */
export function ShiftOfferSection({ shift }: { shift: OfficeShift }): ReactNode {
  const { t } = useTranslation();
  if (shift.offeredTo)
    return <PendingOfferCard shift={shift} candidateName={shift.offeredTo.name} />;
  return (
    <>
      {shift.declinedBy && (
        <Banner
          icon="user-x"
          title={t('offers.declinedTitle', { name: shift.declinedBy.name })}
          body={t('offers.declinedBody')}
        />
      )}
      <ShiftCandidateList shift={shift} />
    </>
  );
}
