import { LINK_PATHS } from '@/shared/links';
import { ApplicantsScreen } from './ApplicantsScreen';
import { JobFormScreen } from './JobFormScreen';

export const officeJobScreens = {
  Applicants: { screen: ApplicantsScreen, linking: LINK_PATHS.Applicants },
  JobForm: JobFormScreen,
};
