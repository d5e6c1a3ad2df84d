/** 1405,06/29, or 51450/10/23 with the era mark هـ read as ٥ */
const HIJRI_DATE = /^5?(1[34]\d\d)[/,٫](\d\d)[/,٫](\d\d)$/;
/** 615/900, or the 3٫381 of 3٫381٫00. A last group of three after a decimal separator is a Gulf currency's fraction. */
const GROUPED_INTEGER = /^\d{1,3}(?:[,/:]\d{3}|[.٫]\d{3}(?=[,.٫]))+(?=$|[,.٫])/;
/** 59,585.000. The rial has no fraction. */
const RIAL_AMOUNT = /^\d{1,3}([,/:.٫]\d{3})+$/;
/** 2,402,69 */
const COMMA_BEFORE_FRACTION = /,(?=\d{1,2}$)/;

/** Separators are small and fonts draw them alike, so the lengths of the digit groups decide what they are. */
export function resolveSeparators(text: string, isPersian: boolean): string {
  return text
    .replace(HIJRI_DATE, '$1/$2/$3')
    .replace(isPersian ? RIAL_AMOUNT : GROUPED_INTEGER, (integer) => integer.replace(/\D/g, ','))
    .replace(COMMA_BEFORE_FRACTION, '٫');
}
