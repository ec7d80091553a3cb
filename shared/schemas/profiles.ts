import type {
  Country,
  Currency,
  DistanceUnit,
  Parking,
  PaymentMethod,
  PaymentTiming,
  Profession,
} from '@/shared/enums';

/** A candidate's own profile. No other user receives it. */
export interface CandidateProfile {
  userId: string;
  firstName: string;
  lastName: string;
  profession: Profession;
  country: Country;
  region: string;
  city: string;
  postalCode: string;
  lat: number;
  lng: number;
  timezone: string;
  radius: number;
  radiusUnit: DistanceUnit;
  alertsOn: boolean;
  broadcastOn: boolean;
  phone: string | null;
  yearsOfExperience: number | null;
  software: string[];
  introduction: string;
}

/** A candidate as an office sees them. `name` is "Maya T." while the office is only browsing. */
export interface CandidateSummary {
  id: string;
  name: string;
  profession: Profession;
  /** Distance from the office, rounded up to a multiple of 5 `distanceUnit`. */
  approximateDistance: number;
  distanceUnit: DistanceUnit;
  yearsOfExperience: number | null;
  software: string[];
  introduction: string;
}

export interface Office {
  id: string;
  name: string;
  address: string;
  city: string;
  region: string;
  country: Country;
  postalCode: string;
  contactPhone: string;
  lat: number;
  lng: number;
  coordinatesConfirmed: boolean;
  timezone: string;
  currency: Currency;
  software: string | null;
  parking: Parking | null;
  dressCode: string | null;
  minutesPerPatient: number | null;
  paymentMethod: PaymentMethod | null;
  paymentTiming: PaymentTiming | null;
  /** A deleted office has an empty address and phone, and coordinates of 0. */
  isDeleted: boolean;
}
