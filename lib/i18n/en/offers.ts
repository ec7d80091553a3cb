import type { OfferErrorCode } from '@/shared/error-codes/offers';

export const offers = {};

export const offerErrors: Record<OfferErrorCode, string> = {};
