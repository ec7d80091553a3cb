import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { CardHeader } from '@/components/ui/CardHeader';
import type { UserSummary } from '@/shared/schemas/users';

export function UserHeader({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const { name, role, profession, region } = user;
  const roleName = t(profession ? `common.professions.${profession}` : `coordinator.roles.${role}`);
  const location = region ?? t('coordinator.user.noProfile');
  return (
    <CardHeader
      leading={<Avatar name={name} />}
      title={name}
      subtitle={role === 'coordinator' ? roleName : `${roleName} · ${location}`}
    />
  );
}
