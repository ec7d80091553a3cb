import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialCard } from '@/components/credentials/CredentialCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/lib/i18n/use-format';
import { getCredentialKind } from '@/shared/rules/credentials';
import type { Credential, CredentialReview } from '@/shared/schemas/credentials';

function getStatusDate({ status, expiresOn, reviewedAt, createdAt }: Credential): string {
  return status === 'expired' ? expiresOn : (reviewedAt ?? createdAt);
}

/** Summarizes the candidate's newest other credential, and opens a sheet with all of them. */
export function ReviewHistoryRow({ review }: { review: CredentialReview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [latest] = review.history;

  function openReview({ id, status }: Credential): void {
    setIsSheetOpen(false);
    navigation.dispatch(StackActions.push('CredentialReview', { id, status }));
  }

  return (
    <>
      <ListRow
        icon="list"
        title={t('credentials.review.history')}
        subtitle={
          latest &&
          t(`credentials.review.events.${latest.status}`, {
            kind: t(`credentials.kinds.${getCredentialKind(latest)}`),
            date: formatDate(getStatusDate(latest), 'short'),
          })
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('credentials.review.history')}
          body={t('credentials.review.historyBody', { name: review.candidateName })}
          onClose={() => setIsSheetOpen(false)}
        >
          {review.history.map((credential) => (
            <CredentialCard
              key={credential.id}
              credential={credential}
              onPress={() => openReview(credential)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
