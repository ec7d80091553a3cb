import { LINK_PATHS } from '@/shared/links';
import { AddCredentialScreen } from './AddCredentialScreen';
import { CredentialReadersScreen } from './CredentialReadersScreen';
import { CredentialsScreen } from './CredentialsScreen';

export const credentialScreens = {
  Credentials: { screen: CredentialsScreen, linking: LINK_PATHS.Credentials },
  AddCredential: AddCredentialScreen,
  CredentialReaders: CredentialReadersScreen,
};
