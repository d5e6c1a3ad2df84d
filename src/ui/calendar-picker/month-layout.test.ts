import { getInitialMonth, listWeeks, shiftMonth } from './month-layout';

const SATURDAY = 6;

it('starts Dey 1405 in the Tuesday column of a week that begins on Saturday', () => {
  const [firstWeek] = listWeeks({ calendar: 'solar_hijri', year: 1405, month: 10 }, SATURDAY);

  expect(firstWeek?.slice(0, 4)).toEqual([null, null, null, { day: 1, date: '2026-12-22' }]);
});

it.each([
  ['gregorian', 2028, 2, { day: 29, date: '2028-02-29' }],
  ['solar_hijri', 1403, 12, { day: 30, date: '2025-03-20' }],
  ['umm_al_qura', 1448, 9, { day: 29, date: '2027-03-08' }],
] as const)('ends %s %i/%i on its last day', (calendar, year, month, expectedCell) => {
  expect(listWeeks({ calendar, year, month }, SATURDAY).flat().filter(Boolean).at(-1)).toEqual(expectedCell);
});

it('moves from January to December of the previous year', () => {
  expect(shiftMonth({ calendar: 'gregorian', year: 2027, month: 1 }, -1)).toMatchObject({
    year: 2026,
    month: 12,
  });
});

it('stops at the last month of the Umm al-Qura table', () => {
  expect(shiftMonth({ calendar: 'umm_al_qura', year: 1499, month: 5 }, 192)).toMatchObject({
    year: 1500,
    month: 12,
  });
});

it('opens on the current month when the date is outside the calendar', () => {
  expect(getInitialMonth('2090-01-01', '2027-02-22', 'umm_al_qura')).toMatchObject({ year: 1448, month: 9 });
});
