export type CredentialErrorCode = never;
