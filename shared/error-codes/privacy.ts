export type PrivacyErrorCode = never;
