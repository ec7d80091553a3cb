import type * as en from '../en/blocks';

export const blocks: typeof en.blocks = {
  block: 'Bloquer',
  unblock: 'Débloquer',
  menuTitle: 'Bloquer {{name}}',
  reportTitles: {
    shift: 'Signaler ce quart',
    job: 'Signaler ce poste',
    office: 'Signaler cette clinique',
    candidate: 'Signaler cette personne',
    conversation: 'Signaler cette conversation',
  },
  confirmTitle: 'Bloquer {{name}}?',
  blockedToast: 'Vous avez bloqué {{name}}',
  unblockedToast: 'Vous avez débloqué {{name}}',
  blockedOn: 'Depuis le {{date}}',
  candidate: {
    title: 'Cliniques bloquées',
    explanation:
      'Ces cliniques ne peuvent ni vous trouver ni vous joindre, et vous ne voyez pas leurs quarts ni leurs emplois. Elles n’en sont pas informées.',
    confirmBody:
      'Vous ne verrez plus les quarts ni les emplois de cette clinique, et elle ne pourra plus vous trouver, vous faire d’offre ni vous écrire. Elle n’en sera pas informée. Vos quarts déjà réservés sont maintenus.',
    emptyTitle: 'Aucune clinique bloquée',
    emptyBody:
      'Pour ne plus rien recevoir d’une clinique, ouvrez un de ses quarts et choisissez Bloquer sous Plus d’options.',
  },
  office: {
    title: 'Candidats bloqués',
    explanation:
      'Ces personnes ne voient pas vos quarts ni vos emplois et ne peuvent pas vous joindre. Elles n’en sont pas informées.',
    confirmBody:
      'Cette personne ne verra plus vos quarts ni vos emplois et ne pourra plus vous écrire. Les offres en attente sont retirées. Elle n’en sera pas informée. Ses quarts déjà réservés sont maintenus.',
    emptyTitle: 'Aucun candidat bloqué',
    emptyBody:
      'Pour empêcher une personne de réserver vos quarts, ouvrez son profil et choisissez Bloquer sous Plus d’options.',
  },
};
