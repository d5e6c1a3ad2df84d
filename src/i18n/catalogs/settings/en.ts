export const en = {
  language: { section: 'Language and dates', title: 'Language', system: 'System' },
  secondaryReading: {
    title: 'Secondary reading',
    message: 'Every document can be read in English and in this language.',
  },
  calendar: 'Calendar',
  appLock: {
    title: 'App lock',
    description: 'Open the app with your face, fingerprint or passcode',
    unavailable: 'Set a screen lock on this device first, then turn on the app lock.',
  },
  privacy: {
    section: 'Privacy',
    title: 'Your papers stay yours',
    statement:
      'Documents are read on this device. There is no account, advertising or tracking, and we collect nothing. A copy leaves only for your own iCloud, or when you share, export or back up.',
  },
  version: '{{appName}}, version {{version}}',
};
