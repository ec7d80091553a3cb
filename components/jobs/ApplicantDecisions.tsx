import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useDecideApplication } from '@/hooks/applications';
import { canChangeApplicationStatus } from '@/shared/rules/applications';
import type { Applicant } from '@/shared/schemas/jobs';

export interface ApplicantProps {
  applicant: Applicant;
  onHired: () => void;
}

export function ApplicantDecisions({ applicant, onHired }: ApplicantProps): ReactNode {
  const { t } = useTranslation();
  const decideApplication = useDecideApplication(applicant);
  const { name } = applicant.candidate;
  const isDisabled = decideApplication.isPending;

  function confirmRejection(): void {
    const confirmation = {
      title: t('jobs.applicants.rejectTitle', { name }),
      body: t('jobs.applicants.rejectBody'),
      confirmLabel: t('jobs.applicants.reject'),
      isDestructive: true,
    };
    decideApplication.confirmAndRun(confirmation, 'rejected');
  }

  function confirmHire(): void {
    const confirmation = {
      title: t('jobs.applicants.hireTitle', { name }),
      body: t('jobs.applicants.hireBody'),
      confirmLabel: t('jobs.applicants.hire'),
    };
    decideApplication.confirmAndRun(confirmation, 'hired', { onSuccess: onHired });
  }

  if (!canChangeApplicationStatus('office', applicant.status, 'hired')) return null;
  return (
    <Row wrap>
      <Button
        variant="secondary"
        label={t('jobs.applicants.reject')}
        isDisabled={isDisabled}
        onPress={confirmRejection}
      />
      {canChangeApplicationStatus('office', applicant.status, 'shortlisted') && (
        <Button
          fill
          variant="tonal"
          label={t('jobs.applicants.shortlist')}
          isDisabled={isDisabled}
          onPress={() => decideApplication.run('shortlisted')}
        />
      )}
      <Button
        fill
        label={t('jobs.applicants.hire')}
        isDisabled={isDisabled}
        onPress={confirmHire}
      />
    </Row>
  );
}
