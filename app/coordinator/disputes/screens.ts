import { DisputeScreen } from './DisputeScreen';

export const disputeScreens = {
  Dispute: DisputeScreen,
};
