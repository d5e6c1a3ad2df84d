import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { listDocumentTasks } from '../../src/database/queries/document-contents';
import { findRecord } from '../../src/database/queries/records';
import { updateSettings } from '../../src/database/queries/settings';
import { deriveId } from '../../src/domain/derive-id';
import { createTestServices, type TestServices } from '../create-test-services';
import { buildText, insertDocument, insertTask } from '../insert-records';
import { advanceTimers, fillField, pressControl, renderApp } from '../render-app';

let services: TestServices;

function setWindowWidth(width: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
}

async function swipeTask(translationX: number) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-task'), [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
  await advanceTimers();
}

beforeEach(async () => {
  setWindowWidth(390);
  services = await createTestServices();
});

describe('a document with two tasks on the free plan', () => {
  beforeEach(() => {
    insertDocument(services, { id: 'bill' });
    insertTask(services, { documentId: 'bill' });
    insertTask(services, { documentId: 'bill' });
  });

  it('check 2: adding a task opens Upgrade', async () => {
    const app = await renderApp(services, '/document/bill');

    await pressControl('Add');

    expect(app.getPathnameWithParams()).toBe('/upgrade?reason=task_limit');
    expect(listDocumentTasks(services.database, 'bill')).toHaveLength(2);
  });

  it('saves the typed third task after the purchase', async () => {
    await renderApp(services, '/task/new?documentId=bill');
    await fillField('Title', 'Ask for a refund');

    await pressControl('Save');
    await pressControl(/Buy for/);
    await pressControl('Continue');

    expect(listDocumentTasks(services.database, 'bill')).toHaveLength(3);
  });
});

describe('Task list', () => {
  beforeEach(() => {
    insertTask(services, { id: 'task', dueDate: '2027-01-12' });
  });

  it('groups the open tasks into sections by time', async () => {
    for (const dueDate of [null, '2027-03-14', '2027-01-09', '2026-12-31']) insertTask(services, { dueDate });

    await renderApp(services, '/tasks');

    const expectedHeadings = ['Tasks', 'Late', 'Today', 'Next 7 days', 'Later', 'No date'];
    expect(screen.getAllByRole('heading').map(({ props }): unknown => props.children)).toEqual(
      expectedHeadings,
    );
  });

  it('shows "Nothing here" for a filter without tasks', async () => {
    await renderApp(services, '/tasks');

    await pressControl('Late');

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });

  it('shows the open tasks for an unknown filter in a link', async () => {
    await renderApp(services, '/tasks?filter=unknown');

    expect(screen.getByRole('button', { name: 'Open 1' })).toBeSelected();
  });

  it.each([
    ['en', 'right', 'completes it', 120, { completedAt: Date.parse('2027-01-09T12:00+04:00') }],
    ['en', 'left', 'deletes it', -120, { deleted: true }],
    ['ar', 'left', 'completes it', -120, { completedAt: Date.parse('2027-01-09T12:00+04:00') }],
    ['ar', 'right', 'deletes it', 120, { deleted: true }],
    ['en', 'a little', 'changes nothing', -40, { completedAt: null, deleted: false }],
  ] as const)(
    'in %s, swiping a task %s %s',
    async (language, _direction, _effect, translationX, expected) => {
      updateSettings(services, { language });
      await renderApp(services, '/tasks');

      await swipeTask(translationX);

      expect(findRecord(services.database, 'Task', 'task')).toMatchObject(expected);
    },
  );

  it.each([
    ['toggle', 'Task completed'],
    ['delete', 'Task deleted'],
  ])('undoes the accessibility action %s', async (actionName, expectedMessage) => {
    await renderApp(services, '/tasks');
    fireEvent(screen.getByRole('button', { name: /Pay bill/ }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await screen.findByText(expectedMessage);

    await pressControl('Undo');

    expect(screen.getByRole('checkbox', { name: 'Done: Pay bill' })).not.toBeChecked();
  });

  it('offers to scan the new document when a renewal is completed', async () => {
    insertDocument(services, { id: 'passport', category: 'passport' });
    insertTask(services, {
      id: deriveId('passport', 'task', 'renew'),
      documentId: 'passport',
      title: buildText('Renew passport'),
    });
    const app = await renderApp(services, '/tasks');

    await pressControl('Done: Renew passport', 'checkbox');
    await pressControl('Scan the new document');

    expect(app.getPathname()).toMatch(/^\/capture/);
  });

  it('asks before replacing an edited task beside the list on a tablet', async () => {
    setWindowWidth(1080);
    insertTask(services, { title: buildText('Call the school') });
    await renderApp(services, '/tasks');
    await pressControl(/Pay bill/);
    await fillField('Title', 'Pay DEWA');

    await pressControl(/Call the school/);
    await pressControl('Discard changes');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call the school');
  });
});
