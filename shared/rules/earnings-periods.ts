import { addDays, getMonthStart, getWeekStart } from './calendar';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export const CHART_PERIOD_COUNT = 6;

/** Both dates are inclusive. */
export interface Period {
  startDate: string;
  endDate: string;
}

function getPeriodStart(unit: PeriodUnit, date: string, offset: number): string {
  switch (unit) {
    case 'week':
      return addDays(getWeekStart(date), offset * 7);
    case 'month':
      return getMonthStart(date, offset);
    case 'year':
      return `${Number(date.slice(0, 4)) + offset}-01-01`;
  }
}

/** The period that is `offset` periods after the one that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: string, offset: number): Period {
  return {
    startDate: getPeriodStart(unit, date, offset),
    endDate: addDays(getPeriodStart(unit, date, offset + 1), -1),
  };
}

/** The chart's periods, oldest first. The last one contains `date`. */
export function listChartPeriods(unit: PeriodUnit, date: string): Period[] {
  return Array.from({ length: CHART_PERIOD_COUNT }, (_, index) =>
    getPeriod(unit, date, index + 1 - CHART_PERIOD_COUNT),
  );
}

/** The chart pages back from offset 0. Returns the last offset of the page that holds `offset`. */
export function getChartEndOffset(offset: number): number {
  return offset - (offset % CHART_PERIOD_COUNT);
}
