import type { CalendarService } from '@/lib/device/calendar';

export const fakeCalendar: CalendarService = {};
