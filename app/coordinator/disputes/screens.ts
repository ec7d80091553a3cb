import { LINK_PATHS } from '@/shared/links';
import { DisputeScreen } from './DisputeScreen';

export const disputeScreens = {
  Dispute: { screen: DisputeScreen, linking: LINK_PATHS.Dispute },
};
