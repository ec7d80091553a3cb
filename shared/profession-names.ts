import type { Language, Profession } from '@/shared/enums';

export const PROFESSION_NAMES: Record<Language, Record<Profession, string>> = {
  en: {
    hygienist: 'Dental hygienist',
    assistant: 'Dental assistant',
    front_office: 'Front office',
    associate_dentist: 'Associate dentist',
    efda: 'EFDA',
  },
  fr: {
    hygienist: 'Hygiéniste dentaire',
    assistant: 'Assistant(e) dentaire',
    front_office: 'Secrétaire dentaire',
    associate_dentist: 'Dentiste associé(e)',
    efda: 'Assistant(e) à fonctions élargies',
  },
};
