import type { BadgeStyle } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { CredentialStatus, CredentialType } from '@/shared/enums';

export const CREDENTIAL_TYPE_ICONS: Record<CredentialType, IconName> = {
  license: 'award',
  cpr: 'heart',
};

export const CREDENTIAL_STATUS_STYLES: Record<CredentialStatus | 'missing', BadgeStyle> = {
  missing: { icon: 'alert-circle', tone: 'warning' },
  pending: { icon: 'clock', tone: 'warning' },
  verified: { icon: 'check-circle', tone: 'success' },
  rejected: { icon: 'x-circle', tone: 'error' },
  expired: { icon: 'alert-triangle', tone: 'error' },
};
