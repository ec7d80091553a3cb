import type { Settings } from '@/server/core/settings';

type RequiredSettings = Pick<Settings, 'DATABASE_URL' | 'SMTP_URL' | 'UPLOAD_DIRECTORY'>;

export function createDevSettings(overrides: RequiredSettings & Partial<Settings>): Settings {
  return {
    PORT: 0,
    PUBLIC_URL: 'http://127.0.0.1:4000',
    SESSION_SECRET: 'development-only-session-secret-0000',
    MAIL_FROM: 'Cuspday <hello@cuspday.example>',
    SUPPORT_EMAIL: 'support@cuspday.example',
    TRUSTED_PROXY_COUNT: 0,
    ...overrides,
  };
}
