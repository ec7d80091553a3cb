import type * as en from '../en/profiles';

export const profiles: typeof en.profiles = {};

export const profileErrors: typeof en.profileErrors = {};
