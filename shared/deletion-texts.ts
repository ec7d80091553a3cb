import type { Language } from '@/shared/enums';

const en = {
  stages: { immediate: 'Right away', removed: 'Removed for good', kept: 'What we keep' },
  candidate: {
    immediate:
      'Alerts stop and offices no longer find you. Your upcoming shifts are released, and those offices are told.',
    removed:
      'Your profile, e-mail address, licenses and CPR cards with their files, availability, applications, messages and notifications.',
    kept: 'The times and pay of shifts you worked, for offices’ pay records. Your name, locations and comments are removed from them.',
  },
  office: {
    immediate:
      'Candidates no longer find you. Your upcoming shifts are cancelled and your jobs are closed. Booked candidates are told.',
    removed:
      'Your e-mail address, street address, phone number, pin, jobs, shift notes, favorites, messages and notifications.',
    kept: 'Your practice name, city, country and time zone, with the times and pay of your shifts, so that candidates keep their hours.',
  },
};

const fr = {
  stages: { immediate: 'Immédiatement', removed: 'Supprimé pour de bon', kept: 'Ce qui reste' },
  candidate: {
    immediate:
      'Les alertes cessent et les cliniques ne vous trouvent plus. Vos quarts à venir sont libérés, et ces cliniques en sont avisées.',
    removed:
      'Votre profil, votre courriel, vos permis et certificats de RCR avec leurs fichiers, vos disponibilités, candidatures, messages et notifications.',
    kept: 'Les heures et la paie de vos quarts travaillés, pour les registres des cliniques. Votre nom, vos positions et vos commentaires en sont retirés.',
  },
  office: {
    immediate:
      'Les candidats ne vous trouvent plus. Vos quarts à venir sont annulés et vos offres d’emploi, fermées. Les personnes réservées en sont avisées.',
    removed:
      'Votre courriel, votre adresse, votre téléphone, votre repère, vos offres d’emploi, notes de quart, favoris, messages et notifications.',
    kept: 'Le nom, la ville, le pays et le fuseau horaire de la clinique, avec les heures et la paie de ses quarts, pour que les candidats gardent leurs relevés.',
  },
};

/** What a deletion does, as the app, the public pages and the final e-mail explain it. */
export const DELETION_TEXTS: Record<Language, typeof en> = { en, fr };
