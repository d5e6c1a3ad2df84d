export const en = {
  pageSeparator: '/',
  noDate: 'No date',
  empty: 'Nothing here',
  more: 'More in the app',
  unavailable: 'Open the app to see your tasks',
  changeFilter: 'Change filter',
  previousPage: 'Previous page',
  nextPage: 'Next page',
};
