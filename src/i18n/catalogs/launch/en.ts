export const en = {
  lock: {
    title: 'Your documents are locked',
    message: 'Unlock with your face, fingerprint or passcode. Reminders still arrive.',
    unlock: 'Unlock',
    prompt: 'Confirm it is you',
  },
  recovery: {
    database: {
      title: 'Your documents could not be opened',
      message:
        'Nothing was erased. If this device is full, free some space and try again. Do not uninstall the app: that would remove your documents.',
    },
    render: {
      title: 'This screen could not be shown',
      message: 'Your saved documents and reminders are safe. Please try again.',
    },
  },
  notFound: {
    link: { title: 'Page not found', message: 'This link does not lead anywhere in the app.' },
    document: {
      title: 'Document not found',
      message: 'It may have been deleted, here or on another device.',
    },
    task: { title: 'Task not found', message: 'It may have been deleted, here or on another device.' },
  },
};
