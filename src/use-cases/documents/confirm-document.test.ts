import { AMBIGUOUS_POLICY_LINES, setUpDocument, UNDATED_BILL_LINES } from '../../../test/document-fixtures';
import { confirmDocument } from './confirm-document';

describe('confirmDocument', () => {
  it("clears the document's own reasons", async () => {
    const bill = await setUpDocument(UNDATED_BILL_LINES);

    confirmDocument(bill.services, bill.documentId);

    expect(bill.getContents().document).toMatchObject({ status: 'ready', reviewReasons: [] });
  });

  it('still holds after an edit of another value', async () => {
    const bill = await setUpDocument(UNDATED_BILL_LINES);
    confirmDocument(bill.services, bill.documentId);

    bill.editRow('amount', { text: '700' });

    expect(bill.getContents().document.status).toBe('ready');
  });

  it('does not confirm a flagged date', async () => {
    const policy = await setUpDocument(AMBIGUOUS_POLICY_LINES);

    confirmDocument(policy.services, policy.documentId);

    expect(policy.getContents().document.status).toBe('needs_review');
  });
});
