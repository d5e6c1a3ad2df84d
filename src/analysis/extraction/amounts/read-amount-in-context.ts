import { type CurrencyUnit, findUnitInText } from '../../amounts/currencies';
import { findScaleExponent } from '../../amounts/find-amounts';
import { readAmount } from '../../amounts/read-amount';
import { getFoldedText, getLineSpan } from '../../layout/span';
import type { ParsedDocument } from '../../parse-pages';
import type { Amount, AmountPair } from './collect-amounts';

/** `cr`, `(بستانكار)` */
const CREDIT_CELL = /^\(?(?:cr|داين|بستانكار)[.)]?$/;

/** Iranian papers count in rials or in tomans. Returns the different units that `document` names. */
function listIranianUnits({ lines, origin }: ParsedDocument): CurrencyUnit[] {
  if (origin.currency !== 'IRR') return [];
  const units = new Set(lines.flatMap((line) => findUnitInText(line.folded) ?? []));
  return [...units].filter(({ currencies }) => currencies.includes('IRR'));
}

/**
 * Returns the amount of `pair` with the unit, scale and credit mark that are printed apart from its number:
 * with its label, in a cell of its row or, for the toman, anywhere in `document`.
 */
export function readAmountInContext(
  { label, value, gap, position }: AmountPair,
  document: ParsedDocument,
): Amount {
  const labelSpans = position === 'below' ? [getLineSpan(label.line, label.end)] : gap;
  const labelText = labelSpans.map(getFoldedText).join(' ');
  const cellTexts = value.line.row.map((line) => line.folded).filter((text) => !/[\d ]/.test(text));
  const nearUnit = value.unit ?? findUnitInText([labelText, ...cellTexts].join(' '));
  const distantUnits = nearUnit ? [] : listIranianUnits(document);
  const token = {
    ...value,
    unit: distantUnits.length === 1 ? distantUnits[0] : nearUnit,
    scaleExponent: value.unit ? value.scaleExponent : value.scaleExponent || findScaleExponent(labelText),
    isNegative:
      value.isNegative || label.role === 'credit' || cellTexts.some((text) => CREDIT_CELL.test(text)),
  };
  const amount = { ...token, ...readAmount(token, document.origin.currency) };
  const hasUnknownUnit = distantUnits.length > 1 && distantUnits.some((unit) => unit.exponent);
  return { ...amount, isAmbiguous: amount.isAmbiguous || hasUnknownUnit };
}
