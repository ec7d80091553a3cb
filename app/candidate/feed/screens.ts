import { LINK_PATHS } from '@/shared/links';
import { ShiftDetailScreen } from './ShiftDetailScreen';
import { SkippedShiftsScreen } from './SkippedShiftsScreen';

export const feedScreens = {
  ShiftDetail: { screen: ShiftDetailScreen, linking: LINK_PATHS.ShiftDetail },
  SkippedShifts: SkippedShiftsScreen,
};
