import { LINK_PATHS } from '@/shared/links';
import { CancelledShiftsScreen } from './CancelledShiftsScreen';
import { EditShiftScreen } from './EditShiftScreen';
import { OfficeShiftScreen } from './OfficeShiftScreen';
import { PostShiftScreen } from './PostShiftScreen';

export const officeShiftScreens = {
  OfficeShift: { screen: OfficeShiftScreen, linking: LINK_PATHS.OfficeShift },
  PostShift: PostShiftScreen,
  EditShift: EditShiftScreen,
  CancelledShifts: CancelledShiftsScreen,
};
