import type { OfferErrorCode } from '@/shared/error-codes/offers';

export const offers = {
  offer: 'Offer',
  offerShift: 'Offer a shift',
  send: 'Send',
  sentToast: 'Offer sent to {{name}}',
  declinedToast: 'Offer declined. The office has been told.',
  withdrawnToast: 'Offer withdrawn',
  sheet: {
    title: 'Offer a shift to {{name}}',
    availability: 'Available {{date}}, {{times}}',
    newShift: 'Create a new shift',
    newShiftHint: 'Only {{name}} sees it, for up to 4 hours',
    openShifts: 'Your open shifts',
    openShiftsHint: 'Other candidates can still accept an open shift.',
    noOpenShifts: 'You have no open shift to offer for this profession.',
    fitsAvailability: 'Fits their hours',
  },
  showMore: 'Show more',
  pending: {
    status: 'Waiting for an answer',
    privateBody:
      'No one else sees this shift until {{time}}. After that, we alert other candidates.',
    publicBody: 'Other candidates can still accept this shift.',
  },
  withdraw: {
    action: 'Withdraw offer',
    title: 'Withdraw your offer to {{name}}?',
    body: 'We’ll tell them. The shift stays open, and any matching candidate can accept it.',
    confirm: 'Withdraw',
  },
  declinedTitle: '{{name}} declined your offer.',
  declinedBody: 'The shift is open to other candidates.',
  availableCandidates: 'Available for this shift',
  noCandidatesTitle: 'No availability for these hours yet',
  noCandidatesBody: 'Matching candidates still see the shift in their feed.',
};

export const offerErrors: Record<OfferErrorCode, string> = {
  offer_pending: 'This shift is already offered to someone. Withdraw that offer first.',
  offer_shift_closed: 'This shift is no longer open.',
  offer_profession_mismatch: 'This candidate works in a different profession.',
};
