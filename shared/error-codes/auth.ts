export type AuthErrorCode =
  'code_incorrect' | 'code_expired' | 'email_not_sent' | 'account_suspended';
