import type { Router } from 'express';
import { createAuthRouter } from './auth/routes';
import { createAvailabilityRouter } from './availability/routes';
import { createBadgeRouter } from './badges/routes';
import { createBlockRouter } from './blocks/routes';
import { createBookingRouter } from './bookings/routes';
import { createClockRouter } from './clock/routes';
import { createCoordinatorRouter } from './coordinator/routes';
import type { Context } from './core/context';
import { createCredentialRouter } from './credentials/routes';
import { createEarningsRouter } from './earnings/routes';
import { createFavoriteRouter } from './favorites/routes';
import { createFeedRouter } from './feed/routes';
import { createGeoRouter } from './geo/routes';
import { createHealthRouter } from './health/routes';
import { createJobRouter } from './jobs/routes';
import { createMessageRouter } from './messages/routes';
import { createNotificationRouter } from './notifications/routes';
import { createOfferRouter } from './offers/routes';
import { createPageRouter } from './pages/routes';
import { createPrivacyRouter } from './privacy/routes';
import { createProfileRouter } from './profiles/routes';
import { createReliabilityRouter } from './reliability/routes';
import { createShiftRouter } from './shifts/routes';
import { createSupportRouter } from './support/routes';
import { createTimesheetRouter } from './timesheets/routes';

/** The feed router precedes the shift router, so that /shifts/feed does not match /shifts/:id. */
export function createRouters(context: Context): Router[] {
  return [
    createHealthRouter(context),
    createAuthRouter(context),
    createBadgeRouter(context),
    createFeedRouter(context),
    createGeoRouter(),
    createProfileRouter(context),
    createCredentialRouter(context),
    createNotificationRouter(context),
    createBookingRouter(context),
    createClockRouter(context),
    createTimesheetRouter(context),
    createEarningsRouter(context),
    createAvailabilityRouter(context),
    createOfferRouter(context),
    createFavoriteRouter(context),
    createBlockRouter(context),
    createReliabilityRouter(context),
    createShiftRouter(context),
    createJobRouter(context),
    createMessageRouter(context),
    createSupportRouter(context),
    createCoordinatorRouter(context),
    createPrivacyRouter(context),
    createPageRouter(context),
  ];
}
