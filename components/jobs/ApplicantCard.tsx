import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { VerifiedCredentialList } from '@/components/credentials/VerifiedCredentialList';
import { CallRow } from '@/components/messages/CallRow';
import { EmailRow } from '@/components/messages/EmailRow';
import { CandidateOverview } from '@/components/profiles/CandidateOverview';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListRow';
import { ApplicantDecisions, type ApplicantProps } from './ApplicantDecisions';
import { APPLICATION_STATUS_STYLES, ApplicationStatusBadge } from './ApplicationStatusBadge';

export function ApplicantCard({ applicant, onHired }: ApplicantProps): ReactNode {
  const navigation = useNavigation();
  const { status, candidate, contact, credentials } = applicant;
  return (
    <Card
      tone={APPLICATION_STATUS_STYLES[status].tone}
      onPress={() => navigation.navigate('CandidateDetail', { id: candidate.id })}
      footer={
        contact && (
          <>
            <VerifiedCredentialList credentials={credentials} />
            <ListGroup>
              <EmailRow email={contact.email} />
              {contact.phone && <CallRow phone={contact.phone} />}
            </ListGroup>
            <ApplicantDecisions applicant={applicant} onHired={onHired} />
          </>
        )
      }
    >
      <CandidateOverview
        candidate={candidate}
        trailing={<ApplicationStatusBadge status={status} />}
      />
    </Card>
  );
}
