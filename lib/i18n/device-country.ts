import { getLocales } from 'expo-localization';
import type { Country } from '@/shared/enums';

/** The phone's region setting, as the initial country of a form. */
export function getDeviceCountry(): Country {
  return getLocales()[0].regionCode === 'US' ? 'US' : 'CA';
}
