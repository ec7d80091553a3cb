import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { deviceHaptics } from '@/lib/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

it('plays the success pattern', () => {
  deviceHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenLastCalledWith(NotificationFeedbackType.Success);
});

it('plays the error pattern', () => {
  deviceHaptics.playError();

  expect(notificationAsync).toHaveBeenLastCalledWith(NotificationFeedbackType.Error);
});
