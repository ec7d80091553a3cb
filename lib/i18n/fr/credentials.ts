import type * as en from '../en/credentials';

export const credentials: typeof en.credentials = {};

export const credentialErrors: typeof en.credentialErrors = {};
