import type * as en from '../en/reliability';

export const reliability: typeof en.reliability = {
  title: 'Fiabilité',
  officeTitle: 'Bilan de la clinique',
  ownTitle: 'Ce que voient les cliniques',
  new: 'Nouveau',
  newBody: 'Le bilan s’affiche après {{count}} quarts sur Cuspday.',
  summary: 'Quarts\u00a0: {{workedCount}} sur {{totalCount}}',
  explain: 'Méthode de calcul',
  explanation:
    'Ces chiffres viennent des réservations et des feuilles de temps, et non d’évaluations. Avec moins de {{count}} quarts, le bilan indique «\u00a0Nouveau\u00a0». Il n’influence jamais l’envoi des alertes.',
  worked: {
    label: 'Quarts travaillés',
    definition: 'Quarts réservés dont la feuille de temps compte des heures.',
  },
  lateCancellations: {
    label: 'Annulations tardives',
    definition: 'Quarts réservés, puis annulés moins de 24 heures avant le début.',
  },
  noShows: {
    label: 'Absences',
    definition:
      'Signalées par une clinique. Ne comptent pas si la coordination confirme des heures travaillées.',
  },
  completed: {
    label: 'Quarts terminés',
    definition: 'Quarts travaillés dans cette clinique.',
  },
  approvalTime: {
    label: 'Délai d’approbation',
    definition:
      'Le délai habituel pour les feuilles de temps récentes. Après 72 heures, l’approbation est automatique.',
    none: 'Aucune donnée',
    underAnHour: 'Moins de 1\u00a0h',
    hours: 'Environ {{count}}\u00a0h',
    days: 'Environ {{count}}\u00a0jours',
  },
};
