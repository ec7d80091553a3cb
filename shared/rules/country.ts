import type { Country, Currency, DistanceUnit } from '@/shared/enums';

export const CURRENCY_BY_COUNTRY: Record<Country, Currency> = { CA: 'CAD', US: 'USD' };
export const DISTANCE_UNIT_BY_COUNTRY: Record<Country, DistanceUnit> = { CA: 'km', US: 'mi' };
