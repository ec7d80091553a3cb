import { LINK_PATHS } from '@/shared/links';
import { ShiftDetailScreen } from './ShiftDetailScreen';

export const feedScreens = {
  ShiftDetail: { screen: ShiftDetailScreen, linking: LINK_PATHS.ShiftDetail },
};
