import { LINK_PATHS } from '@/shared/links';
import { TimesheetScreen } from './TimesheetScreen';

export const timesheetScreens = {
  Timesheet: { screen: TimesheetScreen, linking: LINK_PATHS.Timesheet },
};
