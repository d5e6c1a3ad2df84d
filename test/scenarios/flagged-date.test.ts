/** Follows a flagged expiry date, 3 April or 4 March, to each place outside its document that shows it. */
import { listDocumentItems } from '../../src/database/queries/document-list-items';
import { listTasks } from '../../src/database/queries/task-lists';
import { confirmField } from '../../src/use-cases/documents/confirm-field';
import { readExportedDocument } from '../../src/use-cases/export/read-exported-document';
import { parseSnapshot } from '../../src/widgets/widget-snapshot';
import { AMBIGUOUS_POLICY_LINES, setUpDocument } from '../document-fixtures';
import { submitTaskForm } from '../submit-forms';
import { runAppSession } from './run-app-session';

let policy;

beforeEach(async () => {
  policy = await setUpDocument(AMBIGUOUS_POLICY_LINES);
});

const editTask = (changes) => submitTaskForm(policy.services, policy.getContents().tasks[0], changes);

/** Returns whether each output marks the date as unconfirmed. */
async function readMarks() {
  const { services, documentId } = policy;
  await runAppSession(services);
  const [notification] = await services.notifications.listScheduled();
  const exported = readExportedDocument(services.database, documentId);
  return {
    documentRow: listDocumentItems(services.database, [documentId])[0].keyDateField.reviewReasons.length > 0,
    taskRow: listTasks(services.database, 'open', services.clock.getNow(), 1)[0].isDateUnconfirmed,
    notification: notification.body.startsWith('May be due'),
    widget: parseSnapshot(services.widgetStore.readSnapshot()).openTasks[0].dueLabel !== '3 Apr 2028',
    exportedSummary: exported.summary.en.includes('unconfirmed'),
    exportedRow: exported.fields.find(({ key }) => key === 'expiry_date').unconfirmed,
    exportedTask: exported.tasks[0].unconfirmed,
  };
}

it.each([
  [true, 'a new analysis', () => policy.analyzeAgain()],
  [true, 'an edit of another value', () => policy.editForm(() => ({ personName: 'Omar' }))],
  [true, 'a change of category', () => policy.editForm(() => ({ category: 'contract' }))],
  [true, 'a note is added to its task', () => editTask({ note: 'Compare prices first' })],
  [true, 'a time is added to its task', () => editTask({ time: { hour: 10, minute: 0 } })],
  [false, 'its confirmation', () => confirmField(policy.services, policy.getField('expiry_date').id)],
])('every unconfirmed mark is %s after %s', async (expected, _change, applyChange) => {
  await applyChange();

  expect(Object.entries(await readMarks()).filter(([, isMarked]) => isMarked !== expected)).toEqual([]);
});

describe('a task with an added time', () => {
  beforeEach(() => editTask({ time: { hour: 1, minute: 0 } }));

  it('moves to the corrected date and keeps its time', () => {
    policy.editRow('expiry_date', { text: '4 March 2028' });

    expect(policy.getContents().tasks[0].dueAt).toBe(Date.parse('2028-03-04T01:00+04:00'));
  });

  it('stays when another value is edited in a time zone where its date differs', () => {
    policy.services.clock.setTimeZone('America/Los_Angeles');

    policy.editForm(() => ({ personName: 'Omar' }));

    expect(policy.getContents().tasks[0].dueAt).toBe(Date.parse('2028-04-03T01:00+04:00'));
  });
});

describe('the reminder on the day before the earlier reading', () => {
  async function findReminder() {
    await runAppSession(policy.services);
    const notifications = await policy.services.notifications.listScheduled();
    return notifications.find(({ triggerAt }) => triggerAt === Date.parse('2028-03-03T09:00+04:00'));
  }

  it('asks for a check while the date is unconfirmed', async () => {
    expect((await findReminder())?.body).toContain('Check the date');
  });

  it('is cancelled when the later reading is confirmed', async () => {
    confirmField(policy.services, policy.getField('expiry_date').id);

    expect(await findReminder()).toBeUndefined();
  });
});
