import { buildPage } from '../../test/build-page';
import { listPrintedDates } from './list-printed-dates';

it('lists each date that can be a deadline', () => {
  const page = buildPage('Dubai, 4 January 2027\nThe fair is on 20/02/2027\nNext reading: 25/02/2027');

  const fields = listPrintedDates([page], { key: 'due_date', category: 'letter', today: '2027-01-09' });

  expect(fields.map((field) => field.dateValue)).toEqual(['2027-01-04', '2027-02-20']);
});
