import { LINK_PATHS } from '@/shared/links';
import { ApplicantsScreen } from './ApplicantsScreen';

export const officeJobScreens = {
  Applicants: { screen: ApplicantsScreen, linking: LINK_PATHS.Applicants },
};
