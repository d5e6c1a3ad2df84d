import { extractDigits } from '../../domain/digits';
import { passesIranianBillCheck, passesIranianPaymentCheck } from '../identifiers/checksums';
import type { Qualifier } from '../wording/field-labels';
import { type FoundValue, listReasons } from './found-value';

/** A payment ID is the amount in thousands of rials, then a year code, a period and two check digits. */
const PAYMENT_ID_SUFFIX_LENGTH = 5;
const RIALS_PER_UNIT = 1000;

function getDigits(values: readonly FoundValue[], qualifier: Qualifier): string {
  const content = values.find(({ rule }) => rule.qualifier === qualifier)?.content;
  return content?.type === 'verbatim' ? extractDigits(content.text) : '';
}

/**
 * Returns `values` with the bill ID, the payment ID and the amount confirmed or flagged by the IDs' check
 * digits.
 */
export function checkIranianBill(values: readonly FoundValue[]): FoundValue[] {
  const billId = getDigits(values, 'bill_id');
  const paymentId = getDigits(values, 'payment_id');
  const isBillIdValid = billId !== '' && passesIranianBillCheck(billId);
  const isPaymentIdValid = isBillIdValid && passesIranianPaymentCheck(paymentId, billId);

  return values.map((value) => {
    const { rule, content } = value;
    if (rule.qualifier === 'bill_id')
      return { ...value, reviewReasons: listReasons({ checksum_failed: !isBillIdValid }) };
    if (rule.qualifier === 'payment_id' && isBillIdValid) {
      return { ...value, reviewReasons: listReasons({ checksum_failed: !isPaymentIdValid }) };
    }
    if (content.type !== 'amount' || rule.qualifier || !isPaymentIdValid) return value;
    const encodedAmount = Number(paymentId.slice(0, -PAYMENT_ID_SUFFIX_LENGTH)) * RIALS_PER_UNIT;
    const difference = Math.abs(content.amountMinor - encodedAmount);
    if (difference === 0) return { ...value, reviewReasons: [] };
    const conflicts = listReasons({ conflicting_values: difference >= RIALS_PER_UNIT });
    return { ...value, reviewReasons: [...value.reviewReasons, ...conflicts] };
  });
}
