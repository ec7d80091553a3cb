import type * as en from '../en/blocks';

export const blocks: typeof en.blocks = {};
