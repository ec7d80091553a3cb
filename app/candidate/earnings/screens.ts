import { EarningsScreen } from './EarningsScreen';

export const earningsScreens = {
  Earnings: EarningsScreen,
};
