import type * as en from '../en/availability';

export const availability: typeof en.availability = {};

export const availabilityErrors: typeof en.availabilityErrors = {};
