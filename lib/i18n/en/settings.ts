export const settings = {
  candidateOverline: 'Your account',
  officeOverline: 'Your practice',
  sections: { work: 'Work', practice: 'Practice', account: 'Account', privacy: 'Privacy' },
  experienceHint: 'Years, software and introduction',
  alerts: 'Shift alerts',
  alertsOn: 'Up to 10 a day',
  alertsPaused: 'Paused by your deletion request',
  alertsOff: 'Off. New shifts still show in your feed.',
  notificationsOff: {
    title: 'Notifications are off on this phone.',
    body: 'Open Settings to turn them on.',
  },
  practiceHint: 'Software, parking, dress code and pay',
  favoritesHint: 'Candidates to book again',
  language: 'Language',
  languageBody: 'For the app, notifications and e-mails.',
  deleteAccount: 'Delete my data',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    body: 'To come back, you’ll need a new code sent to {{email}}.',
    unsent_one:
      '{{count}} clock time hasn’t been sent yet. The office won’t get it until you sign in again on this phone.',
    unsent_other:
      '{{count}} clock times haven’t been sent yet. The office won’t get them until you sign in again on this phone.',
  },
};
