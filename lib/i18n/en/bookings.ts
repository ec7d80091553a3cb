import type { BookingErrorCode } from '@/shared/error-codes/bookings';

export const bookings = {};

export const bookingErrors: Record<BookingErrorCode, string> = {};
