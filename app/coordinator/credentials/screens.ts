import { CredentialReviewScreen } from './CredentialReviewScreen';

export const credentialReviewScreens = {
  CredentialReview: CredentialReviewScreen,
};
