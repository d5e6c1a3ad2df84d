export const en = {
  section: 'Backup',
  lastBackup: 'Last made {{time}}',
  noBackup: 'No backup made yet',
  passphrase: {
    label: 'Passphrase',
    placeholder: 'At least {{minimum}} characters',
    repeatLabel: 'Repeat passphrase',
    repeatPlaceholder: 'Type it again',
    restorePlaceholder: 'The one you chose',
    show: 'Show passphrase',
    hide: 'Hide passphrase',
    tooShort: 'Use at least {{minimum}} characters.',
    mismatch: 'The two passphrases are different.',
    required: 'Enter the passphrase of this backup.',
    wrong: 'This passphrase does not open the file. Check it, and your keyboard’s language.',
  },
  keepOpen: 'Keep the app open until this finishes.',
  create: {
    title: 'Make a backup',
    heading: 'Everything in one locked file',
    message:
      'Your documents, images and tasks. Save it somewhere other than this device, and restore it on any phone or tablet.',
    warningTitle: 'Write the passphrase down',
    warningMessage: 'Nobody can open the backup without it, and it cannot be reset.',
    submit: 'Make backup',
    progress: 'Making your backup',
    doneTitle: 'Backup made',
    doneMessage:
      'It protects you once it is saved outside this device. If you did not save it, make it again.',
    again: 'Make it again',
    omittedTitle: 'Left out: {{pages}}',
    omittedMessage:
      'Their images have not been downloaded from iCloud yet. Make another backup when sync has finished.',
    failedTitle: 'The backup was not made',
    failedMessage: 'Your documents are safe. Check that this device has free space, then try again.',
    tooLargeMessage:
      'Your documents are safe, but a backup holds at most {{fileLimit}} GB, and {{entryLimit}} MB for one image.',
  },
  restore: {
    title: 'Restore a backup',
    description: 'From any phone or tablet',
    heading: 'Bring your documents back',
    message: 'The backup is added to what you have. Nothing is deleted, and newer changes are kept.',
    file: 'Backup file',
    chooseFile: 'Choose a file',
    fileChosen: 'Chosen. Tap to choose another.',
    fileLoading: 'Opening…',
    fileRequired: 'Choose the backup file first.',
    submit: 'Restore',
    progress: 'Restoring your backup',
    doneTitle: 'Backup restored',
    doneMessage: 'Everything in it that was missing or newer is now on this device.',
    unchangedTitle: 'Nothing new to restore',
    unchangedMessage: 'This device already has everything in this backup, or something newer.',
    documents: 'Documents',
    pages: 'Pages',
    tasks: 'Tasks',
    errors: {
      not_a_backup: {
        title: 'This is not a backup file',
        message: 'Nothing was changed. Choose the file whose name ends in “backup”.',
      },
      damaged: {
        title: 'This backup is incomplete or damaged',
        message: 'Nothing was changed. Download or copy the file again, or choose another backup.',
      },
      newer_version: {
        title: 'This backup needs a newer app',
        message: 'Nothing was changed. Update the app, then try again.',
      },
      unsafe_path: {
        title: 'This backup is not safe to open',
        message:
          'It holds a file that the app did not put there. Nothing was changed. Choose another backup.',
      },
      too_large: {
        title: 'This backup is too large',
        message:
          'Nothing was changed. A backup holds at most {{fileLimit}} GB, and {{entryLimit}} MB for one image.',
      },
      cancelled: {
        title: 'The restore was stopped',
        message: 'What was restored so far is kept. Restore again to get the rest.',
      },
      unknown: {
        title: 'The restore did not finish',
        message: 'Nothing was lost. Free some space on this device, then restore again to get the rest.',
      },
    },
  },
};
