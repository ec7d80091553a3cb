import type * as en from '../en/favorites';

export const favorites: typeof en.favorites = {};
