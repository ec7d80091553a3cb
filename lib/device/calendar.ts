export interface CalendarService {}

export const deviceCalendar: CalendarService = {};
