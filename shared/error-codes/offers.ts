export type OfferErrorCode = 'offer_pending' | 'offer_shift_closed' | 'offer_profession_mismatch';
