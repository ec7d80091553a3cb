import { OfficeAddressScreen } from './OfficeAddressScreen';
import { OfficeContactScreen } from './OfficeContactScreen';
import { OfficeCoordinatesScreen } from './OfficeCoordinatesScreen';
import { PracticeDetailsScreen } from './PracticeDetailsScreen';

export const officeSettingsScreens = {
  OfficeContact: OfficeContactScreen,
  OfficeAddress: OfficeAddressScreen,
  OfficeCoordinates: OfficeCoordinatesScreen,
  PracticeDetails: PracticeDetailsScreen,
};
