import type * as en from '../en/bookings';

export const bookings: typeof en.bookings = {
  phases: { upcoming: 'À venir', in_progress: 'En cours', past: 'Passés' },
  empty: {
    upcoming: {
      title: 'Aucun quart à venir',
      body: 'Les quarts acceptés s’affichent ici. C’est aussi ici que vous pointez, le jour venu.',
    },
    in_progress: {
      title: 'Aucun quart en cours',
      body: 'Pointez votre arrivée dans À venir, dès 30 minutes avant votre quart.',
    },
    past: {
      title: 'Aucun quart passé',
      body: 'Après chaque quart, vous trouverez ici vos heures, votre paie et votre feuille de temps.',
    },
  },
  findShifts: 'Trouver des quarts',
  seeUpcoming: 'Voir les quarts à venir',
  nextShift: 'Prochain quart',
  dayAtTime: '{{day}} à {{time, time}}',
  startsIn: 'Commence dans {{duration}}',
  startsNow: 'Commence maintenant',
  startedAgo: 'Commencé depuis {{duration}}',
  details: 'Détails et notes du quart',
  statuses: {
    booked: 'Réservé',
    unsent: 'Envoi en attente',
    candidate_cancelled: 'Annulé par vous',
    late_cancellation: 'Annulation tardive',
    released: 'Libéré',
    office_cancelled: 'Annulé par la clinique',
    no_show: 'Absence',
    no_clock_in: 'Aucun pointage',
  },
  endReasons: {
    candidate_cancelled: 'Vous avez annulé ce quart, et la clinique en a été avisée.',
    late_cancellation: 'Vous avez annulé moins de 24 heures avant ce quart.',
    released: 'Cette réservation a été annulée. La clinique ne vous attend plus.',
    office_cancelled: 'La clinique a annulé ce quart.',
    no_show: 'La clinique a signalé votre absence.',
    no_clock_in: 'Aucune heure n’a été enregistrée pour ce quart.',
  },
  detail: {
    title: 'Votre quart',
    contactCoordinator: 'Contacter la coordination',
  },
  cancel: {
    deadline: 'Annulation possible jusqu’au',
    title: 'Annuler ce quart?',
    body: 'Nous aviserons {{name}} et proposerons le quart du {{date}} à d’autres candidats.',
    confirm: 'Annuler le quart',
    keep: 'Garder le quart',
    done: 'Quart annulé',
  },
  request: {
    hint: 'Dans moins de 24 h. Contactez la coordination pour annuler.',
    title: 'Contacter la coordination',
    body: 'Ce quart commence dans moins de 24 heures\u00a0: la coordination doit vous libérer. Nous préviendrons la clinique dès maintenant. Cela comptera comme une annulation tardive.',
    suggestions: {
      illness: 'Je suis malade',
      family: 'Urgence familiale',
      transport: 'Aucun transport',
    },
    submit: 'Envoyer la demande',
    done: 'Demande envoyée à la coordination',
    open: {
      title: 'Annulation demandée.',
      body: 'La réservation tient jusqu’à la réponse de la coordination.',
    },
    declined: { title: 'Annulation refusée.', body: 'La clinique vous attend toujours.' },
  },
};

export const bookingErrors: typeof en.bookingErrors = {
  booking_ended: 'Cette réservation est déjà annulée.',
  booking_started: 'Ce quart a commencé et ne peut plus être annulé. Appelez la clinique.',
  cancel_deadline_passed:
    'Ce quart commence dans moins de 24 heures. Contactez la coordination pour l’annuler.',
  cancel_deadline_not_passed: 'Vous pouvez encore annuler ce quart vous-même.',
};
