export type OfferErrorCode = never;
