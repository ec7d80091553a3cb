import type { CalendarEvent, CalendarService } from '@/lib/device/calendar';
import { downloadFile } from './download-file';

function formatInstant(instant: Date): string {
  return instant.toISOString().replace(/[-:]|\.\d+/g, '');
}

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r?\n/g, '\\n');
}

function createICalendarFile(event: CalendarEvent): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Cuspday//Preview//EN',
    'BEGIN:VEVENT',
    `UID:${crypto.randomUUID()}`,
    `DTSTAMP:${formatInstant(new Date())}`,
    `DTSTART:${formatInstant(event.startDate)}`,
    `DTEND:${formatInstant(event.endDate)}`,
    `SUMMARY:${escapeText(event.title)}`,
    `LOCATION:${escapeText(event.location)}`,
    `DESCRIPTION:${escapeText(event.notes)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
}

export const fakeCalendar: CalendarService = {
  async addEvent(event) {
    downloadFile('shift.ics', 'text/calendar', createICalendarFile(event));
    return 'saved';
  },
};
