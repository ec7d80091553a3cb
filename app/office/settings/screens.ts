import { OfficeCoordinatesScreen } from './OfficeCoordinatesScreen';

export const officeSettingsScreens = {
  OfficeCoordinates: OfficeCoordinatesScreen,
};
