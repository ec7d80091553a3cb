import { TIME_ENTRY_STATUS_NAMES } from '@/shared/time-entry-names';
import type * as en from '../en/timesheets';

export const timesheets: typeof en.timesheets = {
  title: 'Feuilles de temps',
  timesheet: 'Feuille de temps',
  statuses: TIME_ENTRY_STATUS_NAMES.fr,
  segments: { submitted: 'À vérifier', disputed: 'Contestées', approved: 'Approuvées' },
  quote: '«\u00a0{{text}}\u00a0»',
  times: {
    title: 'Heures',
    in: 'Arrivée',
    out: 'Départ',
    worked: 'Durée',
    break: 'Pause non payée',
    minuteUnit: 'min',
    breakSummary: 'pause\u00a0de\u00a0{{duration}}',
    changedBreak: 'Modification\u00a0: {{breakSummary}}',
    noBreak: 'sans pause',
    noClockOut: 'départ non pointé',
    scheduled: 'Prévu',
    original: 'À l’origine',
    recorded: 'Enregistré',
    edited: 'Modifié',
    final: 'Définitif',
  },
  flags: {
    clockIn: {
      exact: 'Arrivée pointée à {{distance}}.',
      over: 'Arrivée pointée à plus de {{distance}}.',
      coordinates_unconfirmed:
        'Repère de la clinique non confirmé\u00a0: lieu d’arrivée incertain.',
    },
    clockOut: {
      exact: 'Départ pointé à {{distance}}.',
      over: 'Départ pointé à plus de {{distance}}.',
      coordinates_unconfirmed:
        'Repère de la clinique non confirmé\u00a0: lieu de départ incertain.',
    },
    offSite: 'Pointage loin du repère de la clinique.',
    corrected: 'Heures modifiées.',
    enteredManually: 'Heures saisies à la main.',
    no_location: { title: 'Aucune position.', body: 'Le téléphone ne l’a pas transmise.' },
    auto: {
      title: 'Fermée automatiquement.',
      body: 'Sans départ pointé, la fin prévue a été enregistrée.',
    },
    offline: {
      title: 'Envoi différé.',
      body: 'Le téléphone était hors ligne. L’heure du pointage a été conservée.',
    },
    clock_skew: {
      title: 'L’horloge du téléphone était inexacte.',
      body: 'L’heure a été ajustée selon l’écart.',
    },
  },
  autoApproval: {
    today: 'Approbation automatique aujourd’hui à {{time}}',
    tomorrow: 'Approbation automatique demain à {{time}}',
    onDate: 'Approbation automatique le {{date}} à {{time}}',
    done: 'Approuvée automatiquement après 72 heures',
  },
  approve: { action: 'Approuver', success: 'Feuille de temps approuvée' },
  approveAll: {
    complete: { action: 'Approuver celles sans anomalie ({{count}})', confirm: 'Tout approuver' },
    partial: {
      action: 'Approuver les {{count}} premières sans anomalie',
      confirm: 'Approuver les {{count}}',
    },
    title: 'Approuver {{count}} feuilles de temps?',
    body: 'Elles totalisent {{duration}} et {{pay}}. Une fois approuvées, elles ne peuvent plus être contestées.',
    success_one: '{{count}} feuille de temps approuvée',
    success_other: '{{count}} feuilles de temps approuvées',
    skipped_one: 'Approuvées\u00a0: {{approvedCount}}. {{count}} a changé et reste à vérifier.',
    skipped_other:
      'Approuvées\u00a0: {{approvedCount}}. {{count}} ont changé et restent à vérifier.',
  },
  dispute: {
    action: 'Contester',
    title: 'Contester cette feuille de temps',
    body: 'L’approbation automatique s’arrête. La personne peut répondre, puis la coordination fixe les heures définitives.',
    submit: 'Envoyer la contestation',
    success: 'Contestation envoyée à la coordination',
    suggestions: {
      late: 'Arrivée plus tardive',
      early: 'Départ plus tôt',
      break: 'Pause plus longue',
    },
  },
  statements: {
    title: 'Déclarations',
    office: 'Motif de la clinique',
    candidate: 'Réponse de la personne',
    ownReply: 'Votre réponse',
    coordinator: 'Décision de la coordination',
    cause: 'Envoyée automatiquement en révision',
    causes: {
      booking_ended: 'Des heures ont été enregistrées après la fin de la réservation.',
      changed_after_approval: 'Les heures ont changé après leur approbation.',
    },
    noReply: 'Pas encore de réponse.',
    removed: 'Retiré avec un compte supprimé.',
    resolvedWithoutNote: 'Les heures indiquées sont définitives.',
    pending: 'La coordination fixera les heures définitives.',
  },
  reply: {
    action: 'Répondre',
    edit: 'Modifier la réponse',
    title: 'Répondre à la contestation',
    body: 'Expliquez ce qui s’est passé. La clinique et la coordination vous liront.',
    submit: 'Envoyer la réponse',
    success: 'Réponse envoyée',
  },
  export: {
    payroll: 'Exporter pour la paie',
    body: 'Un fichier CSV pour votre tableur, avec les heures, la paie et l’état de chaque quart.',
    presets: {
      lastWeek: 'Semaine dernière',
      thisMonth: 'Ce mois-ci',
      lastMonth: 'Mois dernier',
      thisYear: 'Cette année',
      lastYear: 'L’an dernier',
    },
    startDate: 'Du',
    endDate: 'Au',
    submit: 'Exporter en CSV',
  },
  viewShift: 'Voir le quart',
  confirmCoordinates: {
    title: 'Confirmer le repère de la clinique',
    subtitle: 'Les prochaines feuilles de temps indiqueront la distance réelle.',
  },
  empty: {
    submitted: {
      title: 'Rien à vérifier',
      body: 'Une feuille de temps arrive dès qu’un départ est pointé. Vous avez ensuite 72 heures pour la vérifier.',
    },
    disputed: {
      title: 'Aucun litige en cours',
      body: 'Si des heures semblent inexactes, contestez-les sous À vérifier. Elles attendront ici la coordination.',
    },
    approved: {
      title: 'Aucune feuille de temps approuvée',
      body: 'Les heures approuvées ou résolues sont conservées ici, prêtes pour la paie.',
    },
    action: 'Voir vos quarts',
  },
  queue: {
    replied: 'Réponse reçue',
    notReplied: 'Sans réponse',
    emptyTitle: 'Aucun litige à résoudre',
    emptyBody: 'Une feuille de temps contestée s’affiche ici, avec la version de chaque partie.',
  },
  bookingEndReasons: {
    candidate_cancelled: 'La personne avait annulé cette réservation.',
    late_cancellation: 'Cette réservation a pris fin par une annulation tardive.',
    released: 'Cette réservation avait été libérée.',
    office_cancelled: 'La clinique avait annulé ce quart.',
    no_show: 'La clinique avait signalé une absence.',
    no_clock_in: 'Ce quart avait été fermé sans arrivée pointée.',
  },
  positions: {
    title: 'Lieux de pointage',
    clockIn: 'Arrivée',
    clockOut: 'Départ',
    distance: 'À {{distance}}',
  },
  parties: 'Parties',
  resolve: {
    screenTitle: 'Litige',
    action: 'Résoudre',
    title: 'Fixer les heures définitives',
    body: 'Si aucune heure n’a été travaillée, choisissez la même heure d’arrivée et de départ.',
    note: 'Note aux deux parties',
    submit: 'Résoudre le litige',
    success: 'Litige résolu. Les deux parties sont avisées.',
  },
};

export const timesheetErrors: typeof en.timesheetErrors = {
  time_entry_changed:
    'Cette feuille de temps vient de changer. Vérifiez les nouvelles heures, puis réessayez.',
  time_entry_not_submitted: 'Cette feuille de temps sera soumise une fois le départ pointé.',
  time_entry_already_approved: 'Cette feuille de temps est déjà approuvée.',
  time_entry_already_disputed: 'Cette feuille de temps est contestée. La coordination tranchera.',
  time_entry_not_disputed: 'Cette feuille de temps n’est pas contestée.',
  dispute_already_resolved: 'Ce litige est déjà résolu.',
  export_range_reversed: 'Choisissez une date égale ou postérieure à la première',
};
