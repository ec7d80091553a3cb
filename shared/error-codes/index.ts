import type { AuthErrorCode } from './auth';
import type { AvailabilityErrorCode } from './availability';
import type { BookingErrorCode } from './bookings';
import type { ClockErrorCode } from './clock';
import type { CommonErrorCode } from './common';
import type { CoordinatorErrorCode } from './coordinator';
import type { CredentialErrorCode } from './credentials';
import type { FeedErrorCode } from './feed';
import type { JobErrorCode } from './jobs';
import type { MessageErrorCode } from './messages';
import type { OfferErrorCode } from './offers';
import type { PrivacyErrorCode } from './privacy';
import type { ProfileErrorCode } from './profiles';
import type { ShiftErrorCode } from './shifts';
import type { SupportErrorCode } from './support';
import type { TimesheetErrorCode } from './timesheets';

/** Every code that the API returns. The app's catalogs must translate each one. */
export type ErrorCode =
  | AuthErrorCode
  | AvailabilityErrorCode
  | BookingErrorCode
  | ClockErrorCode
  | CommonErrorCode
  | CoordinatorErrorCode
  | CredentialErrorCode
  | FeedErrorCode
  | JobErrorCode
  | MessageErrorCode
  | OfferErrorCode
  | PrivacyErrorCode
  | ProfileErrorCode
  | ShiftErrorCode
  | SupportErrorCode
  | TimesheetErrorCode;
