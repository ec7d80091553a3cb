import { LINK_PATHS } from '@/shared/links';
import { BookingDetailScreen } from './BookingDetailScreen';

export const bookingScreens = {
  BookingDetail: { screen: BookingDetailScreen, linking: LINK_PATHS.BookingDetail },
};
