import { LINK_PATHS } from '@/shared/links';
import { CredentialsScreen } from './CredentialsScreen';

export const credentialScreens = {
  Credentials: { screen: CredentialsScreen, linking: LINK_PATHS.Credentials },
};
