import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

export function CredentialReviewScreen(_props: StaticScreenProps<{ id: string }>): ReactNode {
  return null;
}
