import type * as en from '../en/bookings';

export const bookings: typeof en.bookings = {};

export const bookingErrors: typeof en.bookingErrors = {};
