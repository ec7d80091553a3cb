import type { ProfileErrorCode } from '@/shared/error-codes/profiles';
import { getRegionNamesByCode } from '@/shared/regions';

export const profiles = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  regions: getRegionNamesByCode('en'),
  identity: {
    title: 'Personal details',
    heading: 'Tell us about yourself',
    body: 'Use the name on your license, so that we can verify it quickly.',
    firstName: 'First name',
    lastName: 'Last name',
    profession: 'Profession',
    phone: 'Mobile phone',
    phoneHint: 'An office sees it only once you book with it or apply.',
    professionWarning:
      'A license counts only for the profession it was verified for. You’ll need one for this profession to accept shifts.',
  },
  location: {
    country: 'Country',
    countries: { CA: 'Canada', US: 'United States' },
    region: { CA: 'Province or territory', US: 'State' },
    postalCode: { CA: 'Postal code', US: 'ZIP code' },
    city: 'City or town',
    cityHint: 'We can’t place this code exactly. Choose your town, or the nearest one.',
    noCities: 'No town by that name. Try a larger one nearby.',
  },
  home: {
    title: 'Home location',
    heading: 'Where do you live?',
    body: 'We measure each shift’s distance from here. Offices never see your postal code.',
  },
  radius: {
    title: 'Travel radius',
    heading: 'How far will you travel?',
    body: 'You’ll see shifts within this distance of home, in a straight line.',
    value: '{{radius}}\u00a0{{unit}}',
    origin: 'From {{origin}}',
    decrease: 'Decrease radius',
    increase: 'Increase radius',
    finish: 'Create profile',
  },
  experience: {
    title: 'Experience',
    body: 'All optional. Offices see this when they look for staff, book you or read your application.',
    years: 'Years of experience',
    software: 'Software you know',
    otherSoftware: 'Other software',
    otherSoftwarePlaceholder: 'Others, separated by commas',
    introduction: 'Short introduction',
    introductionPlaceholder: 'Your strengths, and the languages you speak',
  },
  contact: {
    title: 'Name and phone',
    heading: 'Tell us about your practice',
    body: 'Candidates see this name on every shift and job that you post.',
    name: 'Practice name',
    phone: 'Phone',
    phoneHint: 'A direct line, with no extension.',
  },
  address: {
    title: 'Address',
    heading: 'Where is the office?',
    body: 'We alert the candidates who are willing to travel here.',
    street: 'Street address',
    changeNotice: 'Your open shifts and jobs move with you. You’ll confirm the new pin next.',
  },
  coordinates: {
    title: 'Map pin',
    heading: 'Pin your front door',
    body: 'A clock-in over 300\u00a0m from the pin is flagged on the timesheet.',
    mapLabel: 'Map with the office’s pin',
    moveHint: 'Tap the map to move the pin.',
    noMapHint: 'Set the pin from your phone while you’re at the office.',
    picked: 'Pin placed. Confirm it if it’s on your door.',
    useLocation: 'I’m at the office now',
    denied: 'Cuspday can’t use your location. Allow it in Settings.',
    unavailable:
      'We couldn’t find your location. Check that precise location is on, then try again.',
    confirm: 'Confirm pin',
    postpone: 'Do this later',
    confirmed: 'Confirmed',
    unconfirmed: 'To confirm',
  },
  practice: {
    title: 'Practice details',
    body: 'Candidates see these on your shifts before they accept.',
    software: 'Practice software',
    parking: 'Parking',
    dressCode: 'Dress code',
    dressCodePlaceholder: 'For example, navy scrubs',
    minutesPerPatient: 'Minutes per patient',
    paymentMethod: 'How you pay',
    paymentTiming: 'When you pay',
  },
  facts: {
    parking: {
      free: 'Free parking',
      paid: 'Paid parking',
      street: 'Street parking',
      none: 'No parking',
    },
    minutesPerPatient: '{{minutes}} min per patient',
    paymentMethod: {
      direct_deposit: 'Direct deposit',
      transfer: 'E-transfer',
      check: 'Check',
      payroll: 'Payroll',
    },
    paymentTiming: {
      same_day: 'Paid same day',
      within_week: 'Paid within a week',
      within_two_weeks: 'Paid within 2 weeks',
      within_month: 'Paid within a month',
    },
  },
  improveMap: 'Improve this map',
  profileSaved: 'Profile saved',
  officeSaved: 'Office saved',
};

export const profileErrors: Record<ProfileErrorCode, string> = {
  invalid_postal_code: 'Enter a code like {{example}}',
  invalid_phone: 'Enter a 10-digit number like (416) 555-0142',
  phone_has_extension: 'Enter a direct number, with no extension',
  integer_out_of_range: 'Enter a whole number from {{minimum}} to {{maximum}}',
  postal_code_not_found: 'We don’t know this postal code.',
  postal_code_outside_region:
    '{{postalCode}} is in $t(profiles.regions.{{postalRegion}}), not $t(profiles.regions.{{region}})',
  city_required: 'Choose your town, or the nearest one, from the list',
  coordinates_too_far: 'That pin is too far from your address. Move it, or check the address.',
  profession_has_bookings:
    'You can change your profession once your booked shifts are worked or cancelled.',
  address_has_bookings:
    'You can change your address once your booked shifts are worked or cancelled.',
  timezone_has_bookings:
    'That pin is in another time zone, which would change the hours of booked shifts. Confirm it once they’re over.',
  country_has_postings:
    'Your open shifts and jobs are priced in this country’s currency. Cancel or close them first.',
};
