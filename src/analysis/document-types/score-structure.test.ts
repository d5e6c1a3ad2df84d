import { analyzeTable } from '../../../test/analyze-table';

it.each([
  ['id_card', 'a birth date and an upcoming date', 'Smart Pass\n17/05/1988\n16/05/2029'],
  ['driving_licence', 'those dates and a word about driving', 'Permitted to drive\n17/05/1988\n16/05/2029'],
  ['bill', 'prices and an upcoming date', 'Usage | 70.00\nLevy | 6.50\nIn all | 76.50\n28/01/2027'],
  ['receipt', 'banknotes and change', 'In all | 75.50\nGiven | 100.00\nBack | 24.50'],
  ['letter', 'a sentence with an upcoming date', 'Enrolment for the spring term closes on 28/01/2027.'],
])('recognizes an untitled %s by %s', async (category, _evidence, table) => {
  expect((await analyzeTable(table)).category).toBe(category);
});

it('does not take a card that cites a passport for one', async () => {
  const table = 'Born 17/05/1988\nPassport No. N123456\nPassport Valid Until 16/05/2032';

  expect((await analyzeTable(table)).category).toBe('id_card');
});

it('does not take the subject of a letter for its title', async () => {
  const table = 'Subject: Tenancy Contract\nTell us whether you will stay by 28/01/2027.';

  expect((await analyzeTable(table)).category).toBe('letter');
});
