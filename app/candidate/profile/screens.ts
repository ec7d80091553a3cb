import { ExperienceScreen } from './ExperienceScreen';
import { HomeLocationScreen } from './HomeLocationScreen';
import { PersonalDetailsScreen } from './PersonalDetailsScreen';
import { TravelRadiusScreen } from './TravelRadiusScreen';

export const profileScreens = {
  PersonalDetails: PersonalDetailsScreen,
  HomeLocation: HomeLocationScreen,
  TravelRadius: TravelRadiusScreen,
  Experience: ExperienceScreen,
};
