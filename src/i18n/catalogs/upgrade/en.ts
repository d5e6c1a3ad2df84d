export const en = {
  title: 'Room for every paper',
  introduction: 'Keep the whole household’s documents and deadlines in one place.',
  reasons: {
    document_limit: 'You’ve used your {{documentLimit}} free documents. They stay yours either way.',
    task_limit:
      'The free version holds {{taskLimit}} tasks for each document. Their reminders keep working either way.',
    custom_rows: 'Adding your own rows is part of the full version.',
    copy: 'Copying details is part of the full version.',
    share: 'Sharing documents is part of the full version.',
    export: 'Sharing and exporting are part of the full version. Backups are always free.',
    selection: 'Working with many documents at once is part of the full version.',
    ai_analysis: 'AI analysis is part of the full version.',
  },
  benefits: {
    unlimited: { title: 'Unlimited documents and tasks', description: 'For the whole household' },
    export: { title: 'Copy, share and export', description: 'As text, PDF or JSON' },
    management: { title: 'More ways to organise', description: 'Your own rows, many documents at once' },
  },
  ai: {
    title: 'AI analysis',
    genericTaskTitle: 'Follow up on document',
    available: 'For documents in English, on this device only',
    disabled: 'Needs Apple Intelligence, which is off on this device',
    downloading: 'Apple Intelligence is still downloading',
    unsupported: 'Not available on this device',
  },
  terms: 'One payment. No subscription, no account.',
  loadingPrice: 'Getting the price…',
  buy: 'Buy for {{price}}',
  buying: 'Waiting for the store…',
  restore: 'Restore',
  unreachable: {
    title: 'The store can’t be reached',
    message:
      'Check your connection and that you are signed in to the store. Your documents are not affected.',
  },
  pending: {
    title: 'Waiting for approval',
    message: 'The full version unlocks by itself as soon as the store confirms the payment.',
  },
  failed: {
    title: 'The purchase didn’t go through',
    message: 'Check your payment method and try again. If you were charged, tap Restore.',
  },
  notFound: {
    title: 'No purchase found',
    signInMessage:
      'This device has no record of the full version. If you bought it, sign in with the Apple Account that you used.',
    switchAccountMessage:
      'This device has no record of the full version. If you bought it, open Google Play with the account that you used, then try again.',
    signIn: 'Sign in to the App Store',
  },
  bought: {
    title: 'The full version is yours',
    message: 'Thank you. It works on every device that uses this store account.',
    continue: 'Continue',
  },
  settings: {
    section: 'Your plan',
    free: 'Free version',
    usage: '{{documentCount}} of {{documentLimit}} documents used',
    overLimit: 'All your documents stay available. Adding more needs the full version.',
    upgrade: 'Get the full version',
    paid: 'Full version',
    restore: 'Restore purchase',
    restoreDescription: 'If you have already bought the full version',
    restored: 'The full version is restored.',
  },
};
