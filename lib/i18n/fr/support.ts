import type * as en from '../en/support';

export const support: typeof en.support = {};

export const supportErrors: typeof en.supportErrors = {};
