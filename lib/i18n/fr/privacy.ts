import { DELETION_TEXTS } from '@/shared/deletion-texts';
import type * as en from '../en/privacy';

export const privacy: typeof en.privacy = {
  download: {
    title: 'Télécharger mes données',
    subtitle: 'Vos renseignements, en un seul fichier',
  },
  pendingTitle: 'Votre compte sera supprimé d’ici le {{dueAt, date}}.',
  pendingBody: 'Vous pouvez encore retirer la demande.',
  dueOverline: 'Si vous le demandez aujourd’hui',
  requestedOverline: 'Demandée le {{requestedAt, date}}',
  dueTitle: 'Suppression d’ici le {{dueAt, date}}',
  dueBody:
    'Elle peut avoir lieu plus tôt. D’ici là, vous pouvez changer d’avis, mais les quarts annulés ne sont pas rétablis.',
  ...DELETION_TEXTS.fr,
  request: 'Demander la suppression',
  confirmTitle: 'Supprimer votre compte?',
  confirm: 'Supprimer mon compte',
  keepAccount: 'Garder mon compte',
  requested: 'Suppression demandée',
  withdraw: 'Retirer la demande',
  withdrawn: 'Demande retirée. Votre compte est conservé.',
  queue: {
    dueOn: 'Échéance\u00a0: {{dueAt, date}}',
    disputes_one: '{{count}} litige ouvert.',
    disputes_other: '{{count}} litiges ouverts.',
    resolveFirst: 'À régler avant la suppression.',
    complete: 'Effectuer la suppression',
    confirmTitle: 'Supprimer {{name}}?',
    confirmBody:
      'Son profil, ses fichiers et ses messages seront supprimés. Les heures et la paie des quarts travaillés sont conservées. Cette action est irréversible.',
    confirm: 'Supprimer pour de bon',
    completed: 'Compte supprimé',
    automaticHint: 'Une demande encore ici à son échéance est traitée automatiquement.',
    emptyTitle: 'Aucune suppression en attente',
    emptyBody: 'Les demandes de suppression de données s’affichent ici avec leur échéance.',
  },
};

export const privacyErrors: typeof en.privacyErrors = {
  deletion_not_requested: 'Cette demande a été retirée.',
  deletion_has_disputes: 'Réglez d’abord les litiges ouverts de ce compte.',
  deletion_has_running_shift: 'Ce compte a un quart en cours. Réessayez une fois le quart terminé.',
};
