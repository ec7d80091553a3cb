import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButtons } from '@/components/credential-review/DecisionButtons';
import { ReviewDetails } from '@/components/credential-review/ReviewDetails';
import { RevokeButton } from '@/components/credential-review/RevokeButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useBadgeCounts } from '@/hooks/badges';
import { useCredentialQueue, useCredentialReview } from '@/hooks/credential-review';
import type { Credential } from '@/shared/schemas/credentials';

type CredentialReviewScreenProps = StaticScreenProps<Pick<Credential, 'id' | 'status'>>;

export function CredentialReviewScreen({ route }: CredentialReviewScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, status } = route.params;
  const query = useCredentialReview(id, status);
  const queue = useCredentialQueue('pending').data ?? [];
  const { pendingCredentials = 0 } = useBadgeCounts();
  // Verify waits for the document, so that a double tap cannot verify the next one unseen.
  const [loadedFileKey, setLoadedFileKey] = useState<string>();

  const index = queue.findIndex((item) => item.id === id);
  const nextCredential = queue[index + 1] ?? queue.find((item) => item.id !== id);
  const title =
    index === -1
      ? t('credentials.review.title')
      : t('credentials.review.titleWithPosition', {
          position: index + 1,
          total: Math.max(pendingCredentials, queue.length),
        });

  function openNextCredential(): void {
    if (!navigation.isFocused()) return;
    if (nextCredential) {
      navigation.navigate('CredentialReview', { id: nextCredential.id, status: 'pending' });
    } else {
      navigation.goBack();
    }
  }

  function renderFooter(): ReactNode {
    const review = query.data;
    if (review?.status === 'verified') return <RevokeButton credential={review} />;
    if (review?.status !== 'pending') return null;
    return (
      <DecisionButtons
        credential={review}
        canVerify={loadedFileKey === review.fileKey}
        hasNext={nextCredential !== undefined}
        onDecided={openNextCredential}
      />
    );
  }

  return (
    <Screen key={id} title={title} onRefresh={query.refetch} footer={renderFooter()}>
      <QueryView query={query}>
        {(review) => (
          <ReviewDetails review={review} onDocumentLoad={() => setLoadedFileKey(review.fileKey)} />
        )}
      </QueryView>
    </Screen>
  );
}
