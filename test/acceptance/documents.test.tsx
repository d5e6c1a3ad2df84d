import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { countDocuments } from '../../src/database/queries/count-documents';
import { createTestServices } from '../create-test-services';
import { buildText, insertDocument, insertPage } from '../insert-records';
import { fillField, pressControl, renderApp } from '../render-app';

function setWindowWidth(width) {
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
}

async function createLibraryServices(options) {
  const services = await createTestServices(options);
  insertDocument(services, {
    id: 'bill',
    title: buildText('Water bill'),
    summary: buildText('For December.'),
    personName: 'Omar',
  });
  await insertPage(services, 'bill', { fileName: 'bill.jpg' });
  insertDocument(services, {
    id: 'card',
    title: buildText('Emirates ID'),
    category: 'id_card',
    sensitive: true,
    personName: 'Maryam',
  });
  await insertPage(services, 'card', { fileName: 'card.jpg', rawText: 'ID Number 784-1990-1234567-1' });
  return services;
}

async function selectWaterBill() {
  await pressControl('Select documents');
  await pressControl(/Water bill/, 'checkbox');
}

async function deleteSelection() {
  await pressControl('Delete');
  await pressControl('Delete permanently');
}

beforeEach(() => setWindowWidth(390));

it('opens a document', async () => {
  const app = await renderApp(await createLibraryServices(), '/documents');

  await pressControl(/Water bill/);

  expect(app.getPathname()).toBe('/document/bill');
});

it('never loads the thumbnail of a sensitive document', async () => {
  const services = await createLibraryServices();
  const getThumbnailUri = jest.spyOn(services.imageStore, 'getThumbnailUri');

  await renderApp(services, '/documents');

  expect(new Set(getThumbnailUri.mock.calls.flat())).toEqual(new Set(['bill.jpg']));
});

it('shows the text that matches a number typed in Persian digits', async () => {
  await renderApp(await createLibraryServices(), '/documents');

  await fillField('Search documents', '۷۸۴۱۹۹۰');

  expect(screen.getByText(/ID Number 784-1990-1234567-1/)).toBeOnTheScreen();
  expect(screen.queryByText('Water bill')).toBeNull();
});

it('filters by person', async () => {
  await renderApp(await createLibraryServices(), '/documents');

  await pressControl('Person');
  await pressControl('Maryam', 'radio');

  expect(screen.getByText('Emirates ID')).toBeOnTheScreen();
  expect(screen.queryByText('Water bill')).toBeNull();
});

it('offers to clear the filter that hides a search result', async () => {
  await renderApp(await createLibraryServices(), '/documents');
  await pressControl('Kind');
  await pressControl('ID card', 'radio');
  await fillField('Search documents', 'water');

  await pressControl('Clear filters');

  expect(screen.getByText('Water bill')).toBeOnTheScreen();
});

it('ignores an unknown filter in a link', async () => {
  await renderApp(await createLibraryServices(), '/documents?scope=constructor');

  expect(screen.getByRole('button', { name: 'All 2' })).toBeSelected();
});

it('opens Upgrade for multi-select on the free plan', async () => {
  const app = await renderApp(await createLibraryServices(), '/documents');

  await pressControl('Select documents');

  expect(app.getPathnameWithParams()).toBe('/upgrade?reason=selection');
});

it('archives the selection, with undo', async () => {
  await renderApp(await createLibraryServices({ isPaid: true }), '/documents');
  await selectWaterBill();

  await pressControl('Archive');
  expect(screen.queryByText('Water bill')).toBeNull();

  await pressControl('Undo');
  expect(screen.getByText('Water bill')).toBeOnTheScreen();
});

it('does not delete a selected document that a search has hidden', async () => {
  const services = await createLibraryServices({ isPaid: true });
  await renderApp(services, '/documents');
  await pressControl('Select documents');
  await pressControl('Select all');
  await fillField('Search documents', 'water');

  await deleteSelection();

  expect(countDocuments(services.database)).toBe(1);
});

describe('on a tablet', () => {
  beforeEach(async () => {
    setWindowWidth(1080);
    await renderApp(await createLibraryServices({ isPaid: true }), '/documents');
    await pressControl(/Water bill/);
  });

  it('shows the document beside the list', () => {
    expect(screen.getByText('For December.')).toBeOnTheScreen();
    expect(screen.getByText('Emirates ID')).toBeOnTheScreen();
  });

  it('empties the detail pane when its document is deleted from the list', async () => {
    await selectWaterBill();

    await deleteSelection();

    expect(screen.getByText('Choose a document')).toBeOnTheScreen();
  });
});
