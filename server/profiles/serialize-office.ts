import type { OfficeRow } from '@/drizzle/schema/profiles';
import { CURRENCY_BY_COUNTRY } from '@/shared/rules/country';
import type { Office } from '@/shared/schemas/profiles';

export function serializeOffice(office: OfficeRow): Office {
  return {
    id: office.id,
    name: office.name,
    address: office.address,
    city: office.city,
    region: office.region,
    country: office.country,
    postalCode: office.postalCode,
    contactPhone: office.contactPhone,
    lat: office.lat,
    lng: office.lng,
    coordinatesConfirmed: office.coordinatesConfirmed,
    timezone: office.timezone,
    currency: CURRENCY_BY_COUNTRY[office.country],
    software: office.software,
    parking: office.parking,
    dressCode: office.dressCode,
    minutesPerPatient: office.minutesPerPatient,
    paymentMethod: office.paymentMethod,
    paymentTiming: office.paymentTiming,
    isDeleted: office.ownerUserId === null,
  };
}
