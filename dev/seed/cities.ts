// Sample people and practices. All are fictional.
import { AUSTIN, TORONTO, type CandidateValues, type OfficeValues } from '../factories/accounts';
import { TEST_LOGINS } from '../test-logins';

export interface CityData {
  location: typeof TORONTO | typeof AUSTIN;
  hygienistRateCents: number;
  /** The first of each list is a test login. */
  offices: OfficeValues[];
  hygienists: CandidateValues[];
  assistant: CandidateValues;
  unverifiedHygienist: CandidateValues;
}

export const CITIES: CityData[] = [
  {
    location: TORONTO,
    hygienistRateCents: 6000,
    offices: [
      {
        email: TEST_LOGINS.torontoOffice.email,
        name: 'Harbourfront Dental',
        address: '218 Queens Quay W',
        postalCode: 'M5J 2Y6',
        lat: 43.6396,
        lng: -79.3817,
      },
      {
        name: 'Annex Family Dentistry',
        address: '412 Bloor St W',
        postalCode: 'M5S 1X5',
        lat: 43.6662,
        lng: -79.4076,
      },
      {
        name: 'Lakeshore Smiles',
        address: '2400 Lake Shore Blvd W',
        city: 'Etobicoke',
        postalCode: 'M8V 1C4',
        lat: 43.6146,
        lng: -79.4887,
      },
      {
        name: 'Danforth Dental Care',
        address: '655 Danforth Ave',
        postalCode: 'M4K 1R2',
        lat: 43.6787,
        lng: -79.3452,
      },
      {
        name: 'Leaside Dental Studio',
        address: '1620 Bayview Ave',
        postalCode: 'M4G 3B7',
        lat: 43.7066,
        lng: -79.3756,
      },
    ],
    hygienists: [
      {
        email: TEST_LOGINS.torontoCandidate.email,
        firstName: 'Maya',
        lastName: 'Tremblay',
        postalCode: 'M6J 1G1',
        lat: 43.6479,
        lng: -79.4197,
      },
      { firstName: 'Daniel', lastName: 'Osei', postalCode: 'M4C 1B5', lat: 43.6953, lng: -79.3183 },
      {
        firstName: 'Camille',
        lastName: 'Gagnon',
        language: 'fr',
        postalCode: 'M2N 5N6',
        lat: 43.7701,
        lng: -79.4085,
      },
    ],
    assistant: { firstName: 'Noor', lastName: 'Haddad' },
    unverifiedHygienist: {
      email: TEST_LOGINS.unverifiedCandidate.email,
      firstName: 'Priya',
      lastName: 'Sandhu',
    },
  },
  {
    location: AUSTIN,
    hygienistRateCents: 5200,
    offices: [
      {
        email: TEST_LOGINS.austinOffice.email,
        name: 'Congress Avenue Dental',
        address: '815 Congress Ave',
        lat: 30.2703,
        lng: -97.7414,
      },
      {
        name: 'Zilker Family Dentistry',
        address: '1700 S Lamar Blvd',
        postalCode: '78704',
        lat: 30.2505,
        lng: -97.7662,
      },
      {
        name: 'Mueller Smiles',
        address: '1801 E 51st St',
        postalCode: '78723',
        lat: 30.3012,
        lng: -97.6987,
      },
      {
        name: 'Hyde Park Dental Care',
        address: '4300 Duval St',
        postalCode: '78751',
        lat: 30.3046,
        lng: -97.7266,
      },
      {
        name: 'Westlake Dental Studio',
        address: '3300 Bee Cave Rd',
        postalCode: '78746',
        lat: 30.2762,
        lng: -97.8012,
      },
    ],
    hygienists: [
      {
        email: TEST_LOGINS.austinCandidate.email,
        firstName: 'Elena',
        lastName: 'Ramirez',
        postalCode: '78702',
        lat: 30.2638,
        lng: -97.7166,
      },
      {
        firstName: 'Jordan',
        lastName: 'Whitfield',
        postalCode: '78745',
        lat: 30.2063,
        lng: -97.7956,
      },
      { firstName: 'Grace', lastName: 'Nguyen', postalCode: '78758', lat: 30.3764, lng: -97.7078 },
    ],
    assistant: { firstName: 'Marcus', lastName: 'Bell' },
    unverifiedHygienist: { firstName: 'Hannah', lastName: 'Kowalski' },
  },
];
