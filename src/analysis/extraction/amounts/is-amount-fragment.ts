import { getCurrencyExponent } from '../../../domain/money';
import { CURRENCY_UNIT_PATTERN } from '../../amounts/currencies';
import { getFoldedText } from '../../layout/span';
import type { Amount } from './collect-amounts';

/** What precedes the rest of a number: the `l,` of `l,310`, the `s` of `s10`, `1 ,`, a lone `.`, or `:-` */
const LOST_START = /(?:(?<![a-z.])[oilsbz?!][.,]?|(?:^|\d| ) ?[,٬]|(?:^| )\.|:-)$/;
/** The `31 ` of `31 0.00`, the `4,3 ` of `4,3 74,000`. On a receipt it is usually a quantity. */
const DETACHED_START = /(?<![\d.,/:-])\d{1,3}(?:[,٬/]\d{1,2})? $/;
/** What follows the start of a number: the `o.00` of `31o.00`, the ` 50` of `310 50`, `,...`, `, ريال` */
const LOST_END = new RegExp(
  String.raw`^(?:[.,]?[oilsbz]{1,2}(?![a-z])|[ .,٬]{1,2}\d{1,3}(?![\d/:%-])|[,٬](?:\.| ?(?:${CURRENCY_UNIT_PATTERN})$))`,
);
/** The ` و 750` of `45 دينار و 750 فلس` */
const SUBUNIT_PART = /^ (?:و ?|and )\d/;
/** A cell with the decimals or the last groups of the number beside it: `750`, `,310.00` */
const REMAINDER_CELL = /^(?:\d{2,3}|[.,٬]\d.*)$/;

/** Returns whether the text around `amount` shows that it is only a part of the printed number. */
export function isAmountFragment(amount: Amount, isReceipt: boolean): boolean {
  const { line, numberText, currency } = amount;
  const text = getFoldedText(amount);
  const textBefore = line.folded.slice(0, amount.start);
  const textAfter = line.folded.slice(amount.end);
  const hasLostStart = LOST_START.test(textBefore) || (!isReceipt && DETACHED_START.test(textBefore));
  if (/^0\d/.test(numberText) || (/^\d/.test(text) && hasLostStart)) return true;

  const decimalCount = /\D(\d+)$/.exec(numberText)?.[1]?.length;
  if (decimalCount === getCurrencyExponent(currency)) return false;
  return (
    (/\d$/.test(text) && LOST_END.test(textAfter)) ||
    SUBUNIT_PART.test(textAfter) ||
    (decimalCount === undefined && line.row.some((cell) => cell !== line && REMAINDER_CELL.test(cell.folded)))
  );
}
