import type { ReactNode } from 'react';
import { WaitingBadge } from '@/components/coordinator/WaitingBadge';
import { CredentialStatusBadge } from '@/components/credentials/CredentialStatusBadge';
import { Avatar } from '@/components/ui/Avatar';
import { CardHeader } from '@/components/ui/CardHeader';
import type { QueuedCredential } from '@/shared/schemas/credentials';

interface ReviewHeaderProps {
  credential: QueuedCredential;
  subtitle: string;
}

/** The candidate, with the waiting time of a pending credential or the status of any other. */
export function ReviewHeader({ credential, subtitle }: ReviewHeaderProps): ReactNode {
  const { candidateName, status, createdAt } = credential;
  return (
    <CardHeader
      leading={<Avatar name={candidateName} />}
      title={candidateName}
      subtitle={subtitle}
      trailing={
        status === 'pending' ? (
          <WaitingBadge since={createdAt} />
        ) : (
          <CredentialStatusBadge status={status} />
        )
      }
    />
  );
}
