import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentFrame, type ImageSize } from '@/components/documents/DocumentFrame';
import { DocumentPage } from '@/components/documents/DocumentPage';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import type { CredentialReview } from '@/shared/schemas/credentials';
import { ReviewFieldsCard } from './ReviewFieldsCard';
import { ReviewHistoryRow } from './ReviewHistoryRow';

interface ReviewDetailsProps {
  review: CredentialReview;
  onDocumentLoad: () => void;
}

export function ReviewDetails({ review, onDocumentLoad }: ReviewDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pageCount, rejectReason, previousRejectReason } = review;
  const [imageSize, setImageSize] = useState<ImageSize>();

  function handleDocumentLoad(size: ImageSize): void {
    setImageSize(size);
    onDocumentLoad();
  }

  return (
    <>
      <DocumentFrame
        imageSize={imageSize}
        controls={
          <>
            {pageCount > 1 && (
              <Badge icon="layers" label={t('credentials.viewer.page', { page: 1, pageCount })} />
            )}
            <IconButton
              icon="maximize-2"
              label={t('credentials.viewer.expand')}
              onPress={() => navigation.navigate('Document', { credential: review })}
            />
          </>
        }
      >
        <DocumentPage
          key={review.fileKey}
          credentialId={review.id}
          pageNumber={1}
          onLoad={handleDocumentLoad}
        />
      </DocumentFrame>
      {rejectReason !== null && (
        <Banner
          icon="x-circle"
          tone="error"
          title={t('credentials.review.rejectReason')}
          body={rejectReason}
        />
      )}
      <ReviewFieldsCard credential={review} />
      {previousRejectReason !== null && (
        <Banner
          icon="rotate-ccw"
          title={t('credentials.review.previousRejection')}
          body={previousRejectReason}
        />
      )}
      <ListGroup>
        {review.history.length > 0 && <ReviewHistoryRow review={review} />}
        <ListRow
          icon="user"
          title={t('credentials.review.account')}
          onPress={() => navigation.navigate('UserDetail', { id: review.candidateId })}
        />
      </ListGroup>
    </>
  );
}
