import type * as en from '../en/clock';

export const clock: typeof en.clock = {
  clock_in: {
    action: 'Pointer l’arrivée',
    done: 'Arrivée pointée à {{time, time}}',
    doneWithoutLocation: 'Arrivée pointée à {{time, time}}, sans position',
    offSite: 'Expliquez pourquoi à la clinique. Votre heure d’arrivée reste {{time, time}}.',
    discard: 'Abandonner ce pointage d’arrivée?',
    unsent: 'Votre arrivée de {{time, time}} est en attente d’envoi.',
    refused: 'Votre arrivée de {{time, time}} n’a pas été acceptée',
  },
  clock_out: {
    action: 'Pointer le départ',
    done: 'Départ pointé à {{time, time}}',
    doneWithoutLocation: 'Départ pointé à {{time, time}}, sans position',
    offSite: 'Expliquez pourquoi à la clinique. Votre heure de départ reste {{time, time}}.',
    discard: 'Abandonner ce pointage de départ?',
    unsent: 'Votre départ de {{time, time}} est en attente d’envoi.',
    refused: 'Votre départ de {{time, time}} n’a pas été accepté',
  },
  opensAt: 'Le pointage ouvre à {{time, time}}',
  locating: 'Vérification de la position…',
  locationPurpose: 'Votre position n’est vérifiée qu’au moment de pointer.',
  locations: { onSite: 'À la clinique', offSite: 'Hors site', unknown: 'Sans position' },
  unpaidBreak: 'pause non payée de {{duration}}',
  keep: 'Le garder',
  savedOnPhone: 'L’heure est enregistrée sur ce téléphone.',
  discardBody: 'Le pointage de {{time, time}} ne sera pas enregistré.',
  earlyClockOut: {
    title: 'Partir plus tôt?',
    body: 'Votre quart prendra fin, et vous ne pourrez pas pointer de nouveau. Il est inutile de pointer pour votre pause.',
    confirm: 'Pointer le départ à {{time, time}}',
  },
  offSite: {
    title: 'Vous êtes à {{distance}} de la clinique',
    reasonPlaceholder: 'Ou écrivez le vôtre',
    atOffice: 'Je suis à la clinique',
    secondLocation: 'Autre succursale',
    wrongPosition: 'Erreur de GPS',
    alreadyLeft: 'J’ai déjà quitté les lieux',
  },
  summary: {
    title: 'Quart terminé',
    viewTimesheet: 'Voir la feuille de temps',
  },
  correction: {
    correct: 'Corriger les heures',
    enterMissed: 'Saisir les heures oubliées',
    deadline: 'Jusqu’au {{date}} à {{time, time}}',
    scheduled: 'Prévu le {{date}}, {{times}}',
    reasonPlaceholder: 'Que s’est-il passé?',
    officeReviews: 'La clinique verra votre motif et aura 72 heures pour vérifier les heures.',
    coordinatorReviews: 'Ces heures iront à la coordination, qui fixera les heures définitives.',
    submit: 'Soumettre les heures',
    done: 'Heures soumises',
  },
};

export const clockErrors: typeof en.clockErrors = {
  clock_in_too_early: 'Le pointage ouvre à {{limit, time}} le {{limit, date}}.',
  clock_in_too_late: 'Le pointage a fermé à {{limit, time}}. Saisissez vos heures travaillées.',
  clock_in_missing: 'Aucune arrivée n’est pointée pour ce quart. Saisissez vos heures travaillées.',
  clock_out_too_early: 'Il précède votre arrivée de {{limit, time}}.',
  clock_out_too_late:
    'Le pointage a fermé à {{limit, time}} : votre feuille de temps indique la fin prévue. Corrigez-la au besoin.',
  clock_event_id_in_use:
    'Ce pointage ne correspond pas à ce quart. Saisissez vos heures travaillées.',
  correction_too_early: 'Vous pourrez saisir vos heures une fois le quart terminé.',
  correction_period_ended:
    'Les heures sont modifiables pendant 7 jours après un quart. Contactez la coordination.',
  correction_after_resolution: 'La coordination a fixé les heures définitives de ce quart.',
  correction_unchanged: 'Modifiez d’abord une heure ou la pause.',
  correction_in_future: 'L’heure de départ ne peut pas être dans le futur',
  correction_too_long: 'Cela dépasse {{hours}} heures. Vérifiez les heures.',
  correction_without_work: 'La pause doit être plus courte que le temps travaillé',
};
