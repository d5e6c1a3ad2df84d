export const en = {
  addDocument: 'Add document',
  search: { label: 'Search documents', placeholder: 'Search names, numbers, text', clear: 'Clear search' },
  scopes: {
    all: 'All {{total}}',
    expiring: 'Expiring {{total}}',
    review: 'To check {{total}}',
    archived: 'Archive {{total}}',
  },
  kind: { title: 'Kind', any: 'All kinds' },
  person: { title: 'Person', any: 'Everyone' },
  sort: {
    title: 'Sort by',
    next_date: { label: 'Next date', description: 'What is due or expires first' },
    newest: { label: 'Newest', description: 'What you added last' },
  },
  badges: {
    archived: 'Archived',
    checkDocument: 'Needs a check',
    checkDetails_one: 'Check {{count}} detail',
    checkDetails_other: 'Check {{count}} details',
  },
  empty: {
    title: 'No documents yet',
    message: 'Add a bill, ID or passport and get a reminder before it’s due. It is read on this device only.',
    scan: 'Scan',
    import: 'Import',
    enterManually: 'Enter manually',
  },
  noResults: {
    search: {
      title: 'No results',
      message: 'Check the spelling, or try a name, a number or a word from the page.',
    },
    filters: { title: 'No matching documents', message: 'No document fits everything that you chose.' },
    all: {
      title: 'Everything is archived',
      message: 'Your documents are in the archive, and search still finds them.',
    },
    expiring: {
      title: 'Nothing is expiring',
      message: 'IDs, licences and policies appear here three months before they expire.',
    },
    review: {
      title: 'Nothing to check',
      message: 'When a date or an amount is unclear, its document waits here for you.',
    },
    archived: {
      title: 'The archive is empty',
      message: 'Archive a document to stop its reminders. Search will still find it.',
    },
    clearFilters: 'Clear filters',
  },
  detailPlaceholder: {
    title: 'Choose a document',
    message: 'Its pages, details and tasks will appear here.',
  },
  selection: {
    start: 'Select documents',
    count: '{{total}} selected',
    selectAll: 'Select all',
    selectNone: 'Select none',
    archive: 'Archive',
    unarchive: 'Unarchive',
    export: 'Export',
    archived_one: '{{count}} document archived',
    archived_other: '{{count}} documents archived',
    unarchived_one: '{{count}} document unarchived',
    unarchived_other: '{{count}} documents unarchived',
    deleteTitle_one: 'Delete {{count}} document?',
    deleteTitle_other: 'Delete {{count}} documents?',
    deleteMessage: 'The pages, details, tasks and reminders are deleted too. This cannot be undone.',
  },
  picker: {
    title: 'Link a document',
    none: 'No document',
    searchHint: 'Search to find your other documents.',
  },
};
