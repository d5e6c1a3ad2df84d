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

/** The order is certain when the origin and the document's own unambiguous dates all agree on it. */
export function detectDateConventions(origin: Origin, tokens: readonly DateToken[]): DateConventions {
  const originOrder = getOriginOrder(origin);
  const provenOrders = [...new Set(tokens.flatMap(getProvenOrder))];
  const provenOrder = provenOrders.length === 1 ? provenOrders[0] : undefined;
  const country: Country | null = origin.country && COUNTRIES[origin.country];
  return {
    order: provenOrder ?? originOrder ?? 'day_first',
    isOrderCertain: new Set([...provenOrders, originOrder].filter(Boolean)).size === 1,
    hijriCalendar: country?.hijriCalendar ?? null,
  };
}
