import type { Calendar } from '../../domain/time';
import { COUNTRIES, type Country } from '../origin/countries';
import type { Origin } from '../origin/detect-origin';
import type { DateToken } from './find-dates';

type DateOrder = 'day_first' | 'month_first';

/** How one document writes its dates. */
export interface DateConventions {
  order: DateOrder;
  isOrderCertain: boolean;
  /** The calendar of a year between 1300 and 1500, or null when the document does not tell. */
  hijriCalendar: Calendar | null;
}

const MONTH_COUNT = 12;
const MAX_DAY = 31;

/** Returns the order that `token` proves by having a day above 12, as 25/01/2027 does. */
function getProvenOrder({ shape, needsLabel }: DateToken): DateOrder[] {
  if (needsLabel || shape.type !== 'numeric' || !/^(?:19|20)\d\d$/.test(shape.groups[2] ?? '')) return [];
  const [first = 0, second = 0] = shape.groups.map(Number);
  if (Math.max(first, second) > MAX_DAY || first > MONTH_COUNT === second > MONTH_COUNT) return [];
  return [first > MONTH_COUNT ? 'day_first' : 'month_first'];
}

function getOriginOrder({ country, arabicScriptLanguage }: Origin): DateOrder | null {
  if (arabicScriptLanguage !== null) return 'day_first';
  if (country === null) return null;
  return country === 'US' ? 'month_first' : 'day_first';
}

/** `(mm/dd/yyyy)`, `dd-mm-yy` */
const ORDER_LEGEND = /\b(?:(mm)[./-]dd|dd[./-]mm)[./-]yy/;

/** Returns the order that a legend in `foldedText` states. */
function findStatedOrder(foldedText: string): DateOrder | null {
  const legend = ORDER_LEGEND.exec(foldedText);
  return legend && (legend[1] ? 'month_first' : 'day_first');
}

/** Returns whether `token` is the only one of `tokens` in an order that `origin` does not use. */
export function contradictsOrigin(token: DateToken, tokens: readonly DateToken[], origin: Origin): boolean {
  const [order] = getProvenOrder(token);
  if (!order || (getOriginOrder(origin) ?? order) === order) return false;
  return !tokens.some((other) => other !== token && getProvenOrder(other).includes(order));
}

/** The order is certain when a legend, or else the origin, and all unambiguous dates agree on it. */
export function detectDateConventions(
  origin: Origin,
  tokens: readonly DateToken[],
  foldedText = '',
): DateConventions {
  const originOrder = findStatedOrder(foldedText) ?? getOriginOrder(origin);
  const provenOrders = [...new Set(tokens.flatMap(getProvenOrder))];
  const provenOrder = provenOrders.length === 1 ? provenOrders[0] : undefined;
  const country: Country | null = origin.country && COUNTRIES[origin.country];
  return {
    order: provenOrder ?? originOrder ?? 'day_first',
    isOrderCertain: new Set([...provenOrders, originOrder].filter(Boolean)).size === 1,
    hijriCalendar: country?.hijriCalendar ?? null,
  };
}
