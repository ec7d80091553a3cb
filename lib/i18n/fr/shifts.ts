import type * as en from '../en/shifts';

export const shifts: typeof en.shifts = {};

export const shiftErrors: typeof en.shiftErrors = {};
