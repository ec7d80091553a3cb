import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useReviewCredential } from '@/hooks/credential-review';
import type { QueuedCredential } from '@/shared/schemas/credentials';

interface DecisionButtonsProps {
  credential: QueuedCredential;
  canVerify: boolean;
  hasNext: boolean;
  onDecided: () => void;
}

const SUGGESTION_KEYS = ['unreadable', 'mismatch', 'name'] as const;

/** Reject and Verify, for a pending credential. */
export function DecisionButtons({
  credential,
  canVerify,
  hasNext,
  onDecided,
}: DecisionButtonsProps): ReactNode {
  const { t } = useTranslation();
  const verifyCredential = useReviewCredential(credential, 'verify');
  const rejectCredential = useReviewCredential(credential, 'reject');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row wrap>
      <Button
        size="large"
        variant="secondary"
        label={t('credentials.review.reject')}
        isDisabled={verifyCredential.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <Button
        fill
        size="large"
        label={hasNext ? t('credentials.review.verifyAndNext') : t('credentials.review.verify')}
        isDisabled={!canVerify}
        isLoading={verifyCredential.isPending}
        onPress={() => verifyCredential.run({}, { onSuccess: onDecided })}
      />
      {isSheetOpen && (
        <ReasonSheet
          icon="x-circle"
          tone="error"
          title={t('credentials.review.rejectTitle')}
          body={t('credentials.review.rejectBody', { name: credential.candidateName })}
          fieldLabel={t(`credentials.review.reasonLabel.${credential.candidateLanguage}`)}
          suggestions={SUGGESTION_KEYS.map((reason) => ({
            label: t(`credentials.review.reasons.${reason}`),
            value: t(`credentials.review.reasons.${reason}`, { lng: credential.candidateLanguage }),
          }))}
          submitLabel={t('credentials.review.rejectSubmit')}
          isDestructive
          action={rejectCredential}
          onSuccess={onDecided}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
