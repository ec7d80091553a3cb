export const TORONTO_TEXTS = {
  availabilityNote: 'Downtown preferred',
  candidateMessage: 'Hello! Is there somewhere to park?',
  officeMessage: 'Hi Maya! Park behind the building and use the side door.',
  offSiteReason: 'Sent to the King Street location',
  disputeReason: 'The last patient cancelled, and we closed at 4:15.',
  lateCancellationReason: 'I have a fever and shouldn’t see patients.',
  contactMessage: 'My certificate has my previous last name on it. Is that a problem?',
  reportMessage: 'My hours were approved weeks ago, and I still haven’t received the cheque.',
  rejectReason: 'The photo is too blurry to read the registration number.',
};

export type CityTexts = typeof TORONTO_TEXTS;

export const AUSTIN_TEXTS: CityTexts = {
  availabilityNote: 'Anywhere east of MoPac',
  candidateMessage: 'Should I bring my own instruments?',
  officeMessage: 'No need, Elena. Just your loupes. We’re in suite 300.',
  offSiteReason: 'Picked up a case from the lab on the way in',
  disputeReason: 'Lunch was a full hour that day, not 30 minutes.',
  lateCancellationReason: 'My son broke his arm, and his surgery is during the shift.',
  contactMessage: 'I’m moving to Oklahoma in the spring. Can I keep my account?',
  reportMessage: 'They double-booked my column all day, and I had no time for the posted break.',
  rejectReason: 'This is a renewal receipt. Please upload the license itself.',
};
