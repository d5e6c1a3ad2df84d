export const en = {
  section: 'Sync',
  title: 'iCloud sync',
  onDescription: 'Keeps your iPhone and iPad up to date through your private iCloud.',
  offDescription: 'Off. Your documents stay on this device.',
  notice: 'iCloud sync is on. You can turn it off in Settings.',
  unsupported: {
    title: 'No sync on Android',
    message: 'Your documents are on this device only. Make a backup below, in case you lose it.',
  },
  status: {
    waiting: 'Not synced yet',
    synced: 'Up to date',
    lastSynced: 'Last synced {{time}}',
    syncNow: 'Sync now',
    syncing: 'Syncing…',
    fetch: 'Checking for changes',
    upload: 'Sending changes: {{completed}} of {{total}}',
    download: 'Downloading images: {{completed}} of {{total}}',
  },
  time: { today: 'today at {{time}}', otherDay: '{{date}} at {{time}}' },
  unavailable: 'Sync unavailable',
  failures: {
    signed_out: 'You are signed out of iCloud. Your documents are safe here. Sign in from the Settings app.',
    restricted: 'iCloud is restricted on this device. Your documents are safe here.',
    quota_exceeded:
      'Your iCloud storage is full. Your changes are safe here and will sync once there is room.',
    offline: 'There is no connection. Your changes are safe here and will sync when you are back online.',
    busy: 'iCloud is busy. Your changes are safe here, and the app will try again shortly.',
    unknown: 'Sync could not finish, and nothing was lost. Check that this device has free space.',
  },
  newerRecords: {
    title: 'Update the app',
    message: 'Some changes were made with a newer version. They will appear here after you update.',
  },
  paused: {
    decline: 'Keep on this device only',
    account_changed: {
      title: 'Your iCloud account changed',
      message:
        'Sync is paused, and your documents are safe on this device. Upload them to the account that is signed in now?',
      confirm: 'Upload to this account',
    },
    zone_missing: {
      title: 'Your iCloud copies were removed',
      message: 'Sync is paused, and your documents are safe on this device. Upload them to iCloud again?',
      confirm: 'Upload again',
    },
  },
  warning: {
    failingTitle: 'Not synced for over a week',
    pausedMessage: 'Sync is paused until you decide what to do. Your documents are safe on this device.',
    action: 'Review sync',
  },
  turnOff: {
    title: 'Turn off sync?',
    message:
      'This device will hold the only copy of what you add or change, and your documents will be left out of its iCloud backup. If you lose it, only a backup file can bring them back.',
    confirm: 'Turn off sync',
    cancel: 'Not now',
  },
  removal: {
    row: 'Remove copies from iCloud',
    rowDescription: 'What was synced earlier is still there.',
    title: 'Remove the copies in iCloud?',
    message:
      'Anything that is only in iCloud is downloaded to this device first. Your other devices keep what they have and stop syncing.',
    confirm: 'Remove from iCloud',
    cancel: 'Keep them',
    running: 'Removing…',
    removed: 'The copies in iCloud were removed.',
    failed:
      'The copies could not be removed. Check your connection, free space and iCloud account, then try again.',
  },
};
