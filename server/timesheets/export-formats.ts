import type { Language, TimeEntryFlag } from '@/shared/enums';

/** In column order. */
const ENGLISH_HEADERS = {
  date: 'Date',
  candidate: 'Candidate',
  office: 'Office',
  profession: 'Profession',
  scheduledStart: 'Scheduled start',
  scheduledEnd: 'Scheduled end',
  clockIn: 'Clock in',
  clockOut: 'Clock out',
  breakMinutes: 'Break (min)',
  workedMinutes: 'Worked (min)',
  workedHours: 'Worked (hours)',
  hourlyRate: 'Hourly rate',
  pay: 'Pay',
  currency: 'Currency',
  status: 'Status',
  flags: 'Flags',
  id: 'Timesheet ID',
};

export type ExportColumn = keyof typeof ENGLISH_HEADERS;

interface ExportFormat {
  delimiter: string;
  decimalSeparator: string;
  headers: Record<ExportColumn, string>;
  flagNames: Record<TimeEntryFlag, string>;
  deletedCandidateName: string;
}

/** A spreadsheet with Canadian French settings expects semicolons and decimal commas. */
export const EXPORT_FORMATS: Record<Language, ExportFormat> = {
  en: {
    delimiter: ',',
    decimalSeparator: '.',
    headers: ENGLISH_HEADERS,
    flagNames: {
      off_site: 'off site',
      no_location: 'no location',
      auto: 'closed automatically',
      offline: 'sent later',
      edited: 'edited',
      clock_skew: 'phone clock adjusted',
    },
    deletedCandidateName: 'Former candidate',
  },
  fr: {
    delimiter: ';',
    decimalSeparator: ',',
    headers: {
      date: 'Date',
      candidate: 'Candidat(e)',
      office: 'Clinique',
      profession: 'Profession',
      scheduledStart: 'Début prévu',
      scheduledEnd: 'Fin prévue',
      clockIn: 'Arrivée',
      clockOut: 'Départ',
      breakMinutes: 'Pause (min)',
      workedMinutes: 'Durée (min)',
      workedHours: 'Durée (heures)',
      hourlyRate: 'Taux horaire',
      pay: 'Paie',
      currency: 'Devise',
      status: 'État',
      flags: 'Anomalies',
      id: 'Identifiant',
    },
    flagNames: {
      off_site: 'hors site',
      no_location: 'aucune position',
      auto: 'fermée automatiquement',
      offline: 'envoi différé',
      edited: 'modifiée',
      clock_skew: 'horloge ajustée',
    },
    deletedCandidateName: 'Compte supprimé',
  },
};
