export const en = {
  title: 'Today',
  counts: { open: 'Open', due_soon: 'Due soon', completed: 'Completed' },
  late: 'Late',
  nextUp: 'Next up',
  recentDocuments: 'Recent documents',
  seeAll: 'See all',
  seeAllLate: 'See all {{total}}',
  noOpenTasks: { title: 'No open tasks', message: 'Your next task will appear here.' },
  review: {
    title_one: '{{count}} document to check',
    title_other: '{{count}} documents to check',
    message: 'A quick look keeps reminders right.',
  },
};
