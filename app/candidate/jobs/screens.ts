import { LINK_PATHS } from '@/shared/links';
import { JobDetailScreen } from './JobDetailScreen';

export const candidateJobScreens = {
  JobDetail: { screen: JobDetailScreen, linking: LINK_PATHS.JobDetail },
};
