import type { AuthErrorCode } from '@/shared/error-codes/auth';

export const auth = {
  headline: 'Dental shifts,\nfilled in one tap.',
  introduction:
    'Temp days and permanent roles across Canada and the USA. See the office, the pay and the hours first.',
  roles: {
    candidate: { title: 'I’m a candidate', subtitle: 'Find shifts and jobs. Always free.' },
    office: { title: 'I’m an office', subtitle: 'Book verified dental staff.' },
  },
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  signIn: 'Sign in',
  emailTitle: 'What’s your e-mail?',
  emailBody: 'We’ll send a 6-digit code to sign you in or create your account. No password needed.',
  emailLabel: 'E-mail',
  emailPlaceholder: 'name@example.com',
  sendCode: 'Send code',
  codeTitle: 'Check your e-mail',
  codeBody: 'Enter the code we sent to {{email}}. It works for 10 minutes.',
  codeLabel: '6-digit code',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}}\u00a0s',
  codeResent: 'A new code is on its way',
};

export const authErrors: Record<AuthErrorCode, string> = {
  code_incorrect: 'That code isn’t right. Check the latest e-mail and try again.',
  code_expired: 'That code has expired or had too many tries. Send a new one.',
  email_not_sent: 'We couldn’t send the e-mail. Check the address and try again.',
  account_suspended: 'This account is suspended. Write to {{supportEmail}}.',
};
