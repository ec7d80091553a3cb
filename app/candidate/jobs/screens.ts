import { LINK_PATHS } from '@/shared/links';
import { ApplicationsScreen } from './ApplicationsScreen';
import { JobDetailScreen } from './JobDetailScreen';

export const candidateJobScreens = {
  JobDetail: { screen: JobDetailScreen, linking: LINK_PATHS.JobDetail },
  Applications: ApplicationsScreen,
};
