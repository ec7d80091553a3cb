import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VerifiedCredentialList } from '@/components/credentials/VerifiedCredentialList';
import { CandidateOverview } from '@/components/profiles/CandidateOverview';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { useOpenUrl } from '@/hooks/links';
import { formatPhoneNumber } from '@/shared/rules/phone';
import type { Applicant } from '@/shared/schemas/jobs';
import { ApplicantDecisions, type ApplicantProps } from './ApplicantDecisions';
import { APPLICATION_STATUS_STYLES, ApplicationStatusBadge } from './ApplicationStatusBadge';

function ContactButtons({ email, phone }: NonNullable<Applicant['contact']>): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <Row wrap gap="none">
      <Button variant="text" icon="mail" label={email} onPress={() => openUrl(`mailto:${email}`)} />
      {phone && (
        <Button
          variant="text"
          icon="phone"
          label={formatPhoneNumber(phone)}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      )}
    </Row>
  );
}

export function ApplicantCard({ applicant, onHired }: ApplicantProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, candidate, contact, credentials } = applicant;
  return (
    <Card
      tone={APPLICATION_STATUS_STYLES[status].tone}
      onPress={() => navigation.navigate('CandidateDetail', { id: candidate.id })}
      footer={
        contact && (
          <>
            {credentials.length > 0 ? (
              <VerifiedCredentialList credentials={credentials} canOpenFiles={false} />
            ) : (
              <Banner icon="shield-off" tone="neutral" body={t('jobs.applicants.noCredentials')} />
            )}
            <ContactButtons {...contact} />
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
