import { LINK_PATHS } from '@/shared/links';
import { BookingDetailScreen } from './BookingDetailScreen';
import { CorrectTimesScreen } from './CorrectTimesScreen';

export const bookingScreens = {
  BookingDetail: { screen: BookingDetailScreen, linking: LINK_PATHS.BookingDetail },
  CorrectTimes: CorrectTimesScreen,
};
