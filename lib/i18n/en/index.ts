import { auth, authErrors } from './auth';
import { availability, availabilityErrors } from './availability';
import { blocks } from './blocks';
import { bookings, bookingErrors } from './bookings';
import { clock, clockErrors } from './clock';
import { common, commonErrors } from './common';
import { coordinator, coordinatorErrors } from './coordinator';
import { credentials, credentialErrors } from './credentials';
import { earnings } from './earnings';
import { favorites } from './favorites';
import { feed, feedErrors } from './feed';
import { jobs, jobErrors } from './jobs';
import { messages, messageErrors } from './messages';
import { notifications } from './notifications';
import { offers, offerErrors } from './offers';
import { privacy, privacyErrors } from './privacy';
import { profiles, profileErrors } from './profiles';
import { reliability } from './reliability';
import { settings } from './settings';
import { shifts, shiftErrors } from './shifts';
import { support, supportErrors } from './support';
import { timesheets, timesheetErrors } from './timesheets';

export const en = {
  auth,
  availability,
  blocks,
  bookings,
  clock,
  common,
  coordinator,
  credentials,
  earnings,
  favorites,
  feed,
  jobs,
  messages,
  notifications,
  offers,
  privacy,
  profiles,
  reliability,
  settings,
  shifts,
  support,
  timesheets,
  errors: {
    ...authErrors,
    ...availabilityErrors,
    ...bookingErrors,
    ...clockErrors,
    ...commonErrors,
    ...coordinatorErrors,
    ...credentialErrors,
    ...feedErrors,
    ...jobErrors,
    ...messageErrors,
    ...offerErrors,
    ...privacyErrors,
    ...profileErrors,
    ...shiftErrors,
    ...supportErrors,
    ...timesheetErrors,
  },
};
