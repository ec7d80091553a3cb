import type * as en from '../en/earnings';

export const earnings: typeof en.earnings = {
  title: 'Heures et revenus',
  units: { week: 'Semaine', month: 'Mois', year: 'Année' },
  shiftCount_one: '{{count}} quart',
  shiftCount_other: '{{count}} quarts',
  pendingPay: '{{amount}} à approuver',
  barsShowHours: 'Barres en heures',
  earlier: 'Avant',
  later: 'Après',
  export: 'Exporter vos heures',
  empty: {
    week: 'Aucune heure pour cette semaine',
    month: 'Aucune heure pour ce mois',
    year: 'Aucune heure pour cette année',
    body: 'Vos heures et votre paie s’affichent ici dès que vous pointez le départ.',
  },
};
