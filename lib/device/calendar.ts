// Only the legacy entry point opens the system's event form without access to the user's calendars.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
  notes: string;
}

export interface CalendarService {
  /** Opens the system's event form. Android never reports 'saved', only 'closed'. */
  addEvent(event: CalendarEvent): Promise<'saved' | 'closed' | 'denied'>;
}

function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;
}

export const deviceCalendar: CalendarService = {
  async addEvent(event) {
    if (isPermissionRequired()) {
      const { granted } = await Calendar.requestCalendarPermissionsAsync();
      if (!granted) return 'denied';
    }
    const { action } = await Calendar.createEventInCalendarAsync(event);
    return action === Calendar.CalendarDialogResultActions.saved ? 'saved' : 'closed';
  },
};
