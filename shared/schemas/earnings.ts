import { z } from 'zod';
import type { Currency } from '@/shared/enums';
import { PERIOD_UNITS, type Period } from '@/shared/rules/earnings-periods';
import { dateSchema } from './common';

export const earningsQuerySchema = z.object({ unit: z.enum(PERIOD_UNITS), date: dateSchema });
export type EarningsQuery = z.output<typeof earningsQuerySchema>;

export interface EarningsTotal {
  currency: Currency;
  pay: string;
  /** The part of `pay` that is still submitted or disputed. */
  pendingPay: string;
  workedMinutes: number;
  shiftCount: number;
}

export interface EarningsPeriod extends Period {
  /** One total for each currency that was earned in the period. */
  totals: EarningsTotal[];
}

export interface Earnings {
  periods: EarningsPeriod[];
  hasEarlierEntries: boolean;
}
