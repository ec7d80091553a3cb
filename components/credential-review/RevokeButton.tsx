import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { Button } from '@/components/ui/Button';
import { useReviewCredential } from '@/hooks/credential-review';
import type { QueuedCredential } from '@/shared/schemas/credentials';

export function RevokeButton({ credential }: { credential: QueuedCredential }): ReactNode {
  const { t } = useTranslation();
  const revokeCredential = useReviewCredential(credential, 'revoke');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        size="large"
        variant="secondary"
        icon="shield-off"
        label={t('credentials.review.revoke')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          icon="shield-off"
          tone="error"
          title={t('credentials.review.revokeTitle')}
          body={t('credentials.review.revokeBody', { name: credential.candidateName })}
          fieldLabel={t(`credentials.review.reasonLabel.${credential.candidateLanguage}`)}
          submitLabel={t('credentials.review.revokeSubmit')}
          isDestructive
          action={revokeCredential}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
