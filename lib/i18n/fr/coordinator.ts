import type * as en from '../en/coordinator';

export const coordinator: typeof en.coordinator = {};

export const coordinatorErrors: typeof en.coordinatorErrors = {};
