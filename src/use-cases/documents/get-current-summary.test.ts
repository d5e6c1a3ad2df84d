import { BILL_LINES, setUpDocument } from '../../../test/document-fixtures';
import { buildText } from '../../../test/insert-records';
import { getCurrentSummary } from './get-current-summary';

describe('getCurrentSummary', () => {
  it('states an edited date that the stored summary predates', async () => {
    const bill = await setUpDocument(BILL_LINES);
    const { document } = bill.getContents();
    bill.editRow('due_date', { text: '20/02/2027' });

    const summary = getCurrentSummary({ document, fields: bill.getContents().fields });

    expect(summary.en).toContain('20 February 2027');
  });

  it('returns the stored summary while no row is edited', async () => {
    const { document, fields } = (await setUpDocument(BILL_LINES)).getContents();
    const summary = buildText('Written by the AI model');

    expect(getCurrentSummary({ document: { ...document, summary }, fields })).toEqual(summary);
  });
});
