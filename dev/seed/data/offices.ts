import type { OfficeValues } from '../../factories/accounts';
import { TEST_LOGINS } from '../../test-logins';

export type OfficeData = OfficeValues & { name: string; shiftNotes: string };

/** Rate guidance needs filled shifts at 5 offices. */
export interface CityOffices<Office> {
  /** The test login. */
  office: Office;
  otherOffice: Office;
  /** Blocked and reported by the candidate test login. */
  blockedOffice: Office;
  additionalOffices: Office[];
}

export const TORONTO_OFFICES: CityOffices<OfficeData> = {
  office: {
    email: TEST_LOGINS.torontoOffice.email,
    name: 'Harbourfront Dental',
    address: '218 Queens Quay W',
    postalCode: 'M5J 2Y6',
    lat: 43.6396,
    lng: -79.3817,
    shiftNotes: 'Eight recall patients, 50 minutes each. Please arrive 15 minutes early.',
  },
  otherOffice: {
    name: 'Annex Family Dentistry',
    address: '412 Bloor St W',
    postalCode: 'M5S 1X5',
    lat: 43.6662,
    lng: -79.4076,
    shiftNotes: 'Mostly families, with children after school. We are on the second floor.',
  },
  blockedOffice: {
    name: 'Leaside Dental Studio',
    address: '1620 Bayview Ave',
    postalCode: 'M4G 3B7',
    lat: 43.7066,
    lng: -79.3756,
    shiftNotes: '',
  },
  additionalOffices: [
    {
      name: 'Lakeshore Smiles',
      address: '2400 Lake Shore Blvd W',
      city: 'Etobicoke',
      postalCode: 'M8V 1C4',
      lat: 43.6146,
      lng: -79.4887,
      shiftNotes: 'Covering a parental leave. The 501 streetcar stops at our door.',
    },
    {
      name: 'Danforth Dental Care',
      address: '655 Danforth Ave',
      postalCode: 'M4K 1R2',
      lat: 43.6787,
      lng: -79.3452,
      shiftNotes: 'Two perio maintenance appointments in the morning. Bring your own loupes.',
    },
  ],
};

export const AUSTIN_OFFICES: CityOffices<OfficeData> = {
  office: {
    email: TEST_LOGINS.austinOffice.email,
    name: 'Congress Avenue Dental',
    address: '815 Congress Ave',
    lat: 30.2703,
    lng: -97.7414,
    shiftNotes: 'Adult prophys and one new patient. The team huddles 10 minutes before the start.',
  },
  otherOffice: {
    name: 'Zilker Park Dentistry',
    address: '1700 S Lamar Blvd',
    postalCode: '78704',
    lat: 30.2505,
    lng: -97.7662,
    shiftNotes: 'Assisted hygiene in two rooms. Lunch is on us.',
  },
  blockedOffice: {
    name: 'Westlake Cosmetic Dentistry',
    address: '3300 Bee Cave Rd',
    postalCode: '78746',
    lat: 30.2762,
    lng: -97.8012,
    shiftNotes: '',
  },
  additionalOffices: [
    {
      name: 'Mueller Kids Dental',
      address: '1801 E 51st St',
      postalCode: '78723',
      lat: 30.3012,
      lng: -97.6987,
      shiftNotes: 'Children and teens, with sealants and fluoride. Spanish is a plus.',
    },
    {
      name: 'Hyde Park Periodontics',
      address: '4300 Duval St',
      postalCode: '78751',
      lat: 30.3046,
      lng: -97.7266,
      shiftNotes: 'Scaling and root planing for most of the day. Every room has a Cavitron.',
    },
  ],
};

/** Assigned to a city's offices in rotation. */
export const PRACTICE_DETAILS: OfficeValues[] = [
  {
    software: 'Dentrix',
    parking: 'free',
    dressCode: 'Navy scrubs',
    minutesPerPatient: 50,
    paymentMethod: 'transfer',
    paymentTiming: 'same_day',
  },
  {
    software: 'Open Dental',
    parking: 'street',
    minutesPerPatient: 60,
    paymentMethod: 'direct_deposit',
    paymentTiming: 'within_week',
  },
  { paymentMethod: 'check', paymentTiming: 'within_month' },
  { software: 'Eaglesoft', parking: 'paid', dressCode: 'Any scrubs', minutesPerPatient: 45 },
];
