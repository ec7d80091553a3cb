import type { ReactNode } from 'react';
import { CredentialsNeededSheet } from '@/components/credentials/CredentialsNeededSheet';
import type { AcceptResult, FeedShift } from '@/shared/schemas/feed';
import { BookedConfirmation } from './BookedConfirmation';
import { PostingResultSheet } from './PostingResultSheet';

/** A result of Accept that needs more than a toast. */
export type AcceptOutcome =
  | { type: 'booked' | 'credentials_needed'; shift: FeedShift }
  | { type: 'posting_results'; shifts: FeedShift[]; results: AcceptResult[] };

export function AcceptOutcomeOverlay({
  outcome,
  onClose,
}: {
  outcome: AcceptOutcome;
  onClose: () => void;
}): ReactNode {
  switch (outcome.type) {
    case 'booked':
      return <BookedConfirmation shift={outcome.shift} onClose={onClose} />;
    case 'credentials_needed':
      return <CredentialsNeededSheet shift={outcome.shift} onClose={onClose} />;
    case 'posting_results':
      return (
        <PostingResultSheet shifts={outcome.shifts} results={outcome.results} onClose={onClose} />
      );
  }
}
