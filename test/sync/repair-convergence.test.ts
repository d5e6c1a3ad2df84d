/** Repairs write records during sync. Under random use of two devices they must settle, on a consistent document. */
import fc from 'fast-check';

import { findField } from '../../src/analysis/document-facts';
import { getDocumentContents } from '../../src/use-cases/processing/get-document-contents';
import { syncNow } from '../../src/use-cases/sync/sync-now';
import { completeTask } from '../../src/use-cases/tasks/complete-task';
import { CARD_NUMBER, UNDATED_BILL_LINES, withRow } from '../document-fixtures';
import { importDocument } from '../import-document';
import { submitDocumentForm, submitTaskForm } from '../submit-forms';
import { createDevicePair, listQueuedIds, listRows, syncInOrder } from './devices';

const getTask = (device, documentId) => getDocumentContents(device.database, documentId).tasks[0];

/** Each takes the device, the document's id and a random integer from 0 to 9. */
const STEPS = {
  setDueDate: (device, id, choice) =>
    submitDocumentForm(device, id, (form) => withRow(form, 'due_date', { text: `2${choice}/03/2027` })),
  addCardNumber: (device, id) =>
    submitDocumentForm(device, id, (form) => withRow(form, 'card_number', { text: CARD_NUMBER })),
  setPerson: (device, id, choice) =>
    submitDocumentForm(device, id, () => ({ personName: `Person ${choice}` })),
  annotateTask: (device, id, choice) =>
    submitTaskForm(device, getTask(device, id), { note: `Note ${choice}` }),
  completeTask: (device, id) => completeTask(device, getTask(device, id).id),
  syncFully: (device) => syncNow(device),
  async syncPartly(device, _id, requestLimit) {
    let requestCount = 0;
    device.cloudStore.transport = async (send) => {
      if (requestCount++ >= requestLimit) throw new Error(`requestLimit ${requestLimit} was reached`);
      return send();
    };
    await syncNow(device);
    device.cloudStore.resetTransport();
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  deviceName: fc.constantFrom('phone', 'tablet'),
  choice: fc.nat(9),
});

it('settles on identical rows in which the task has the due date and a card is hidden', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 8, maxLength: 20 }),
    async (steps) => {
      const devices = await createDevicePair();
      const { phone, tablet } = devices;
      const documentId = await importDocument(phone, [UNDATED_BILL_LINES]);
      await syncInOrder(phone, tablet);

      for (const { name, deviceName, choice } of steps) {
        devices[deviceName].clock.advanceTime(choice * 1000);
        await STEPS[name](devices[deviceName], documentId, choice);
      }
      await syncInOrder(phone, tablet, phone, tablet);

      expect([...listQueuedIds(phone), ...listQueuedIds(tablet)]).toEqual([]);
      expect(listRows(tablet)).toEqual(listRows(phone));
      const { document, fields, tasks } = getDocumentContents(phone.database, documentId);
      expect(tasks).toMatchObject([{ dueDate: findField(fields, 'due_date')?.dateValue ?? null }]);
      expect(document.sensitive).toBe(findField(fields, 'card_number') !== undefined);
    },
  );

  await fc.assert(property, { numRuns: 30 });
});
