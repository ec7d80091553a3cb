import { DeleteAccountScreen } from './DeleteAccountScreen';

export const privacyScreens = {
  DeleteAccount: DeleteAccountScreen,
};
