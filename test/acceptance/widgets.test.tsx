import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { writeRecords } from '../../src/database/write-records';
import { writeWidgetSnapshot } from '../../src/use-cases/widgets/write-widget-snapshot';
import { getWidgetPage } from '../../src/widgets/widget-page';
import { parseSnapshot } from '../../src/widgets/widget-snapshot';
import { createTestServices } from '../create-test-services';
import { buildText, insertDocument, insertTask } from '../insert-records';
import { pressControl, renderApp } from '../render-app';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

/** Returns what a large widget with `filter` shows of the stored snapshot. */
function readWidgetPage(filter) {
  const snapshot = parseSnapshot(services.widgetStore.readSnapshot());
  return getWidgetPage(snapshot, 'large', { filter, pageIndex: 0 }, services.clock.getNow());
}

/** Starts the app as the system does for `url`. expo-router reads it from one API on iOS and another on Android. */
function launchFromUrl(url) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return renderApp(services, null);
}

function insertBill(title, dueDate) {
  const document = insertDocument(services, { title: buildText(title) });
  insertTask(services, { documentId: document.id, dueDate });
  return document;
}

it('check 10: a task on the large widget with the late filter opens its document', async () => {
  insertBill('Phone bill', '2027-01-15');
  const lateBill = insertBill('Water bill', '2027-01-02');
  await writeWidgetSnapshot(services);

  const app = await launchFromUrl(readWidgetPage('late').rows[0].url);

  expect(app.getPathname()).toBe(`/document/${lateBill.id}`);
  expect(screen.getByRole('heading', { name: 'Water bill' })).toBeOnTheScreen();
});

it('writes the snapshot at launch', async () => {
  insertTask(services);

  await renderApp(services);

  expect(readWidgetPage('open').countLabel).toBe('1');
});

it('opens the Task editor for a task without a document', async () => {
  insertTask(services, { title: buildText('Take photos') });
  await writeWidgetSnapshot(services);

  await launchFromUrl(readWidgetPage('undated').rows[0].url);

  expect(screen.getByDisplayValue('Take photos')).toBeOnTheScreen();
});

it("opens the Task list with the widget's filter", async () => {
  await writeWidgetSnapshot(services);

  const app = await launchFromUrl(readWidgetPage('late').taskListUrl);

  expect(app.getPathnameWithParams()).toBe('/tasks?filter=late');
});

it('offers a way home from the link of a deleted document', async () => {
  const { id } = insertBill('Water bill', '2027-01-02');
  await writeWidgetSnapshot(services);
  writeRecords(services, (writer) => writer.deleteRecord('Document', id));
  const app = await launchFromUrl(readWidgetPage('late').rows[0].url);

  await pressControl('Go to Home');

  expect(app.getPathname()).toBe('/');
});
