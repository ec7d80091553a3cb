import type * as en from '../en/availability';

export const availability: typeof en.availability = {
  title: 'Disponibilités',
  add: 'Ajouter une disponibilité',
  edit: 'Modifier la disponibilité',
  available: 'Disponible',
  booked: 'Réservé',
  bookedAt: 'Réservé · {{officeName}}',
  notBroadcast: 'Masqué aux cliniques',
  availableDuration: 'Libre {{duration}}',
  repeatsEvery: 'Chaque {{weekday}}',
  savedToast: 'Disponibilité enregistrée',
  savedHiddenToast: 'Enregistré. Activez la diffusion pour montrer ces heures aux cliniques.',
  deletedToast: 'Disponibilité supprimée',
  emptyDay: {
    title: 'Aucune disponibilité ce jour-là',
    body: 'Ajoutez vos heures libres pour que les cliniques puissent vous offrir des quarts.',
    pastBody: 'Cette journée est passée. Choisissez aujourd’hui ou un jour à venir.',
  },
  broadcast: {
    title: 'Diffusion',
    on: 'Les cliniques à {{distance}} ou moins voient vos heures et vos notes, et peuvent vous offrir du travail',
    off: 'Activez-la pour montrer vos heures et vos notes aux cliniques à {{distance}} ou moins',
    onToast: 'Les cliniques voient maintenant vos disponibilités',
    offToast: 'Vos disponibilités sont masquées aux cliniques',
  },
  form: {
    date: 'Date',
    note: 'Note',
    notePlaceholder: 'Centre-ville de préférence',
    noteHint: 'Les cliniques voient cette note quand la diffusion est activée.',
    repeat: 'Répéter chaque semaine',
    repeatHint: 'Chaque {{weekday}} jusqu’au {{lastDate}}',
    seriesHint:
      'Ces heures se répètent chaque semaine. Vos modifications ne visent que cette date.',
  },
  deletion: {
    single: 'Supprimer ces heures',
    following: 'Supprimer aussi les semaines suivantes',
    title: 'Supprimer cette disponibilité?',
    singleBody: 'La plage {{times}} du {{date}} sera retirée. Vos quarts réservés sont maintenus.',
    followingBody:
      'La plage {{times}} sera retirée le {{date}} et chaque semaine suivante. Vos quarts réservés sont maintenus.',
    confirm: 'Supprimer',
  },
  search: {
    overline: 'Dans un rayon de {{distance}}',
    candidateCount_one: '{{count}} disponible',
    candidateCount_other: '{{count}} disponibles',
    emptyTitle: 'Aucune disponibilité ce jour-là',
    emptyBody:
      'Essayez un autre jour, ou publiez un quart et nous alerterons les candidats à proximité.',
    emptyAction: 'Publier un quart',
  },
  candidate: {
    title: 'Profil',
    timesFromPreviousDay: '{{startsAt, time}} la veille – {{endsAt, time}}',
    availableOn: 'Disponible le {{date}}',
    verified: 'Vérifié',
    verifiedBody: 'La coordination a vérifié son permis et son certificat de RCR.',
    notVerified: 'Non vérifié',
    notVerifiedBody:
      'Vous pouvez envoyer une offre. Pour l’accepter, cette personne doit avoir un permis et un certificat de RCR vérifiés et valides pour votre clinique.',
    note: '«\u00a0{{note}}\u00a0»',
  },
};

export const availabilityErrors: typeof en.availabilityErrors = {
  availability_overlap:
    'Ces heures chevauchent celles du {{startsAt, date}}, {{startsAt, time}} – {{endsAt, time}}',
  availability_out_of_range: 'Choisissez une date entre aujourd’hui et le {{lastDate, date}}',
  availability_in_past: 'Ces heures sont déjà passées',
  availability_too_short: 'La fin doit suivre le début d’au moins {{minimum}} minutes',
};
