import type * as en from '../en/offers';

export const offers: typeof en.offers = {
  offer: 'Offrir',
  offerShift: 'Offrir un quart',
  send: 'Envoyer',
  sentToast: 'Offre envoyée à {{name}}',
  declinedToast: 'Offre refusée. La clinique en est informée.',
  withdrawnToast: 'Offre retirée',
  sheet: {
    title: 'Offrir un quart à {{name}}',
    availability: 'Disponible le {{date}}, {{times}}',
    newShift: 'Créer un quart',
    newShiftHint: 'Réservé à {{name}} pendant 4 heures au plus',
    openShifts: 'Vos quarts à combler',
    openShiftsHint: 'Les autres candidats peuvent encore accepter un quart publié.',
    noOpenShifts: 'Vous n’avez aucun quart à offrir pour cette profession.',
    fitsAvailability: 'Horaire compatible',
  },
  showMore: 'Afficher la suite',
  pending: {
    status: 'En attente d’une réponse',
    privateBody:
      'Personne d’autre ne voit ce quart avant {{time}}. Nous alerterons ensuite les autres candidats.',
    publicBody: 'Les autres candidats peuvent encore accepter ce quart.',
  },
  withdraw: {
    action: 'Retirer l’offre',
    title: 'Retirer votre offre à {{name}}?',
    body: 'Nous l’en informerons. Le quart reste ouvert à tous les candidats admissibles.',
    confirm: 'Retirer',
  },
  declinedTitle: '{{name}} a refusé votre offre.',
  declinedBody: 'Le quart est ouvert aux autres candidats.',
  availableCandidates: 'Disponibles pour ce quart',
  noCandidatesTitle: 'Aucune disponibilité à ces heures',
  noCandidatesBody: 'Les candidats admissibles voient quand même le quart dans leur fil.',
};

export const offerErrors: typeof en.offerErrors = {
  offer_pending: 'Ce quart est déjà offert à quelqu’un. Retirez d’abord cette offre.',
  offer_shift_closed: 'Ce quart n’est plus à combler.',
  offer_profession_mismatch: 'Cette personne exerce une autre profession.',
};
