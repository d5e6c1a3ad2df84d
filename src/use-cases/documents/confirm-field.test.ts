import { AMBIGUOUS_POLICY_LINES, ID_CARD_LINES, setUpDocument } from '../../../test/document-fixtures';
import { confirmField } from './confirm-field';

describe('confirmField', () => {
  it('clears the flag and keeps the value', async () => {
    const idCard = await setUpDocument(ID_CARD_LINES);

    confirmField(idCard.services, idCard.getField('document_number').id);

    expect(idCard.getField('document_number')).toMatchObject({
      reviewReasons: [],
      value: { en: '784-1990-1234567-1' },
    });
    expect(idCard.getContents().document.status).toBe('ready');
  });

  it('applies the other reading to the summary and the task', async () => {
    const policy = await setUpDocument(AMBIGUOUS_POLICY_LINES);
    const { id, alternativeDates } = policy.getField('expiry_date');

    confirmField(policy.services, id, alternativeDates[0]);

    expect(policy.getContents().document.summary.en).toMatch(/4 March 2028\.$/);
    expect(policy.getContents().tasks).toMatchObject([{ dueDate: '2028-03-04' }]);
  });
});
