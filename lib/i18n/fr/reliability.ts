import type * as en from '../en/reliability';

export const reliability: typeof en.reliability = {};
