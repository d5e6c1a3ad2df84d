import { screen } from '@testing-library/react-native';

import { createTestServices } from '../create-test-services';
import { buildText, insertDocument, insertField, insertTask } from '../insert-records';
import { fillField, openTab, pressControl, renderApp } from '../render-app';

let services;
beforeEach(async () => {
  services = await createTestServices();
});

it('check 8: tapping "due soon" lists exactly the task that is due in 3 days', async () => {
  insertTask(services, { title: buildText('Task due in 3 days'), dueDate: '2027-01-12' });
  insertTask(services, { title: buildText('Task due in March'), dueDate: '2027-03-14' });
  const app = await renderApp(services);

  await pressControl(/Due soon/);

  expect(app.getPathnameWithParams()).toBe('/tasks?filter=due_soon');
  expect(screen.getByText(/^Task due/)).toHaveTextContent('Task due in 3 days');
});

it('offers manual entry from the empty state', async () => {
  const app = await renderApp(services);

  await pressControl('Enter manually');

  expect(app.getPathname()).toBe('/document/new');
});

it('shows late tasks and the next task although there is no document', async () => {
  insertTask(services, { title: buildText('Pay fine'), dueDate: '2027-01-02' });
  insertTask(services, { title: buildText('Book visit'), dueDate: '2027-02-01' });
  insertTask(services, { title: buildText('Renew permit'), dueDate: '2027-03-01' });

  await renderApp(services);

  expect(screen.getByText('Pay fine')).toBeVisible();
  expect(screen.getByText('Book visit')).toBeVisible();
  expect(screen.queryByText('Renew permit')).toBeNull();
});

it('shows the five most recent documents', async () => {
  for (let index = 1; index <= 6; index++)
    insertDocument(services, { title: buildText(`Paper ${index}`), createdAt: index });

  await renderApp(services);

  const titles = screen.getAllByText(/^Paper/).map((element) => element.props.children);
  expect(titles).toEqual(['Paper 6', 'Paper 5', 'Paper 4', 'Paper 3', 'Paper 2']);
});

it('shows an overdue bill as paid once its task is completed', async () => {
  const { id: documentId } = insertDocument(services);
  const field = insertField(services, documentId, { key: 'due_date', dateValue: '2027-01-02' });
  insertTask(services, { documentId, sourceFieldId: field.id, dueDate: field.dateValue });
  await renderApp(services);
  expect(screen.getByText('Overdue')).toBeVisible();

  await pressControl(/Pay bill/, 'checkbox');

  expect(await screen.findByText('Paid')).toBeVisible();
});

it('asks for a check instead of showing a flagged date', async () => {
  const { id } = insertDocument(services);
  insertField(services, id, {
    key: 'due_date',
    dateValue: '2027-04-03',
    reviewReasons: ['ambiguous_date_order'],
  });

  await renderApp(services);

  expect(screen.getByText('Check 1 detail')).toBeVisible();
  expect(screen.queryByText(/3 Apr/)).toBeNull();
});

it('opens all documents to check, whatever narrowed the list before', async () => {
  insertDocument(services, { title: buildText('Unclear bill'), reviewReasons: ['missing_date'] });
  insertDocument(services, {
    title: buildText('Unclear letter'),
    category: 'letter',
    reviewReasons: ['missing_date'],
  });
  insertDocument(services, { title: buildText('Clear bill') });
  await renderApp(services, '/documents');
  await fillField('Search documents', 'letter');
  await openTab('Home');

  await pressControl(/2 documents to check/);

  expect(screen.getAllByText(/^Unclear/)).toHaveLength(2);
  expect(screen.queryByText('Clear bill')).toBeNull();
});
