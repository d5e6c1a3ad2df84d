import { createTestServices } from '../../test/create-test-services';
import { buildText, insertDocument, insertTask } from '../../test/insert-records';
import { countTasks } from '../database/queries/task-lists';
import { tasks } from '../database/schema/tasks';
import { MAX_TITLE_LENGTH } from '../domain/document';
import { EMPTY_TASK } from '../domain/records';
import { MS_PER_DAY, MS_PER_MINUTE, toZonedTime } from '../domain/time';
import { createSnapshot } from './create-snapshot';
import { getNextFilter, getWidgetPage } from './widget-page';
import { WIDGET_FILTERS } from './widget-snapshot';

let services;

function takeSnapshot(language = 'en') {
  return createSnapshot(services.database, { language, calendar: 'gregorian' }, services.clock.getNow());
}

function getPage(
  snapshot,
  { size = 'large', filter = 'open', pageIndex = 0, now = services.clock.getNow() } = {},
) {
  return getWidgetPage(snapshot, size, { filter, pageIndex }, now);
}

describe('with a few tasks', () => {
  beforeEach(async () => {
    services = await createTestServices();
  });

  it.each([
    ['open', ['Late · 8 Jan', '12 Jan', '14 Mar', 'No date']],
    ['late', ['Late · 8 Jan']],
    ['upcoming', ['12 Jan', '14 Mar']],
    ['undated', ['No date']],
    ['completed', ['2 Jan']],
  ])('shows the %s tasks', (filter, expectedDetails) => {
    for (const dueDate of [null, '2027-03-14', '2027-01-08', '2027-01-12']) insertTask(services, { dueDate });
    insertTask(services, { dueDate: '2027-01-02', completedAt: 1 });

    expect(getPage(takeSnapshot(), { filter }).rows.map((row) => row.detail)).toEqual(expectedDetails);
  });

  it.each([
    ['small', 0, 1, '1/7'],
    ['medium', 0, 3, '1/3'],
    ['large', 0, 6, '1/2'],
    ['large', 1, 1, '2/2'],
    ['large', 5, 1, '2/2'],
    ['large', -1, 6, '1/2'],
  ])('gives a %s widget at page index %i %i of seven tasks', (size, pageIndex, rowCount, pageLabel) => {
    for (let index = 0; index < 7; index++) insertTask(services);

    const page = getPage(takeSnapshot(), { size, pageIndex });

    expect([page.rows.length, page.pageLabel]).toEqual([rowCount, pageLabel]);
  });

  it.each([
    [{ dueDate: '2027-01-20' }, '2027-01-12T23:59+04:00', 'upcoming'],
    [{ dueDate: '2027-01-20' }, '2027-01-20T23:59+04:00', 'dueSoon'],
    [{ dueDate: '2027-01-20' }, '2027-01-21T00:00+04:00', 'late'],
    [{ dueAt: Date.parse('2027-01-20T10:00+04:00') }, '2027-01-20T10:00:00+04:00', 'dueSoon'],
    [{ dueAt: Date.parse('2027-01-20T10:00+04:00') }, '2027-01-20T10:00:01+04:00', 'late'],
  ])('without a new snapshot, shows %j at %s as %s', (deadline, time, expectedStatus) => {
    insertTask(services, deadline);
    const snapshot = takeSnapshot();

    services.clock.setTime(time);

    expect(getPage(snapshot).rows[0].status).toBe(expectedStatus);
  });

  it("ends an all-day task's day in the current time zone", () => {
    insertTask(services, { dueDate: '2027-01-20' });
    const now = toZonedTime(Date.parse('2027-01-21T02:00+04:00'), 'Europe/London');

    expect(getPage(takeSnapshot(), { filter: 'late', now }).countLabel).toBe('0');
  });

  it('writes the count and the page number in Persian digits', () => {
    insertTask(services);

    expect(getPage(takeSnapshot('fa'))).toMatchObject({ countLabel: '۱', pageLabel: '۱ از ۱' });
  });
});

describe('with 10,000 tasks that have long titles and distinct deadlines', () => {
  let snapshot;

  beforeAll(async () => {
    services = await createTestServices();
    const longText = '€'.repeat(MAX_TITLE_LENGTH);
    const { id: documentId } = insertDocument(services, { personName: longText });
    const rows = Array.from({ length: 10_000 }, (_, index) => ({
      ...EMPTY_TASK,
      id: String(index),
      documentId,
      title: buildText(longText),
      dueAt: index < 50 ? null : services.clock.getNow().timestamp + (index - 150) * 60 * MS_PER_MINUTE,
      completedAt: index >= 9950 ? 1 : null,
    }));
    while (rows.length > 0) services.database.insert(tasks).values(rows.splice(0, 500)).run();
    snapshot = takeSnapshot();
  });

  it('keeps the snapshot under 200 KB', () => {
    expect(new TextEncoder().encode(JSON.stringify(takeSnapshot('fa'))).length).toBeLessThan(200_000);
  });

  it.each([0, 200, 500])("has the database's counts %i days after the snapshot", (dayCount) => {
    const now = toZonedTime(services.clock.getNow().timestamp + dayCount * MS_PER_DAY, 'Asia/Dubai');

    const counts = WIDGET_FILTERS.map((filter) => [
      filter,
      Number(getPage(snapshot, { filter, now }).countLabel),
    ]);

    expect(countTasks(services.database, now)).toMatchObject(Object.fromEntries(counts));
  });

  it('ends with a link to the tasks that the snapshot omits', () => {
    expect(getPage(snapshot, { filter: 'undated', pageIndex: 99 }).rows.at(-1)).toMatchObject({
      title: 'More in the app',
      detail: '38',
      url: 'documentreminder://tasks?filter=undated',
    });
  });
});

it('cycles through the five filters', () => {
  expect(WIDGET_FILTERS.map(getNextFilter)).toEqual(['late', 'upcoming', 'undated', 'completed', 'open']);
});
