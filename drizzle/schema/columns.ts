import { pgEnum } from 'drizzle-orm/pg-core';
import { COUNTRIES, CURRENCIES, PROFESSIONS } from '@/shared/enums';

/** Millisecond precision, so that a cursor made from a JavaScript Date equals the stored value. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

export const professionEnum = pgEnum('profession', PROFESSIONS);
export const countryEnum = pgEnum('country', COUNTRIES);
export const currencyEnum = pgEnum('currency', CURRENCIES);
