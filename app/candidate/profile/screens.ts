import { TravelRadiusScreen } from './TravelRadiusScreen';

export const profileScreens = {
  TravelRadius: TravelRadiusScreen,
};
