export const earnings = {
  title: 'Hours and earnings',
  units: { week: 'Week', month: 'Month', year: 'Year' },
  shiftCount_one: '{{count}} shift',
  shiftCount_other: '{{count}} shifts',
  pendingPay: '{{amount}} not approved yet',
  barsShowHours: 'Bars show hours',
  earlier: 'Earlier',
  later: 'Later',
  export: 'Export your hours',
  empty: {
    week: 'No hours in this week',
    month: 'No hours in this month',
    year: 'No hours in this year',
    body: 'Your hours and pay show here as soon as you clock out of a shift.',
  },
};
