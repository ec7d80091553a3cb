import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { deviceCalendar } from '@/lib/device/calendar';

jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { saved: 'saved' },
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const library = jest.mocked(Calendar);
const event = {
  title: 'Shift at Harbourfront Dental',
  startDate: new Date('2027-01-15T14:00:00Z'),
  endDate: new Date('2027-01-15T22:00:00Z'),
  location: '218 Queens Quay W',
  notes: '',
};

function setSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  setSystemVersion(Platform.select({ ios: '17.0', android: 34 }));
});

it('opens the event form without a permission request on a current system', async () => {
  await deviceCalendar.addEvent(event);

  expect(library.createEventInCalendarAsync).toHaveBeenCalledWith(event);
  expect(library.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it('depends on the permission only before iOS 17', async () => {
  setSystemVersion(Platform.select({ ios: '16.4', android: 24 }));

  const result = await deviceCalendar.addEvent(event);

  expect(result).toBe(Platform.select({ ios: 'denied', android: 'closed' }));
});

it.each([
  ['saved', 'saved'],
  ['canceled', 'closed'],
  ['done', 'closed'],
])('reports the action %s as %s', async (action, expectedResult) => {
  library.createEventInCalendarAsync.mockResolvedValueOnce({ action });

  expect(await deviceCalendar.addEvent(event)).toBe(expectedResult);
});
