import { addMonths } from '../../../domain/calendars';
import type { DateReading } from '../../../domain/extracted-field';
import { addDays } from '../../../domain/time';
import { type DurationToken, findDurations } from '../../dates/find-durations';
import { pairLabels, selectPairs } from '../../labels/pair-labels';
import type { TextLine } from '../../layout/lay-out-pages';
import type { Span } from '../../layout/span';
import type { ParsedDocument } from '../../parse-pages';
import { createPhraseTest } from '../../text/phrase-index';
import { getMatchRange } from '../../text/text-range';
import type { FoundDate } from '../found-value';
import type { DateRule } from './choose-date';

type Term = DurationToken & Span;

/** The dates from which a printed term counts. */
export interface BaseDates {
  issue?: DateReading;
  start?: DateReading;
  expiry?: DateReading;
}

const mentionsDeadline = createPhraseTest(`
  terms, due, pay, payment, payable, settle, reply, respond, submit, please, kindly, must
  السداد, الدفع, تسديد, الرد, تقديم, مراجعة, يرجى, نرجو, نأمل, يجب
  پرداخت, تسویه, پاسخ, ارسال, اقدام, مهلت, خواهشمند, لطفا, فرمایید, نمایید`);
const mentionsNotice = createPhraseTest('notice, notify, إشعار, بإشعار, إخطار, بإخطار, إبلاغ, اطلاع, اعلام');

/** `net 30` */
const NET_TERM = /\bnet ?(\d{1,3})(?![\d.,])/;
/** What precedes a time limit: `within `, `terms: `, `ظرف مدت `, or nothing in a table cell */
const TIME_LIMIT_PREFIX = /(?:^|within|due in|terms|خلال|غضون|ظرف|ظرف مدت|:)[ (]*$/;

function findTerms(lines: readonly TextLine[]): Term[] {
  return lines.flatMap((line) => findDurations(line.folded).map((duration) => ({ ...duration, line })));
}

function findValidityTerm({ lines, labels }: ParsedDocument): Term | undefined {
  return selectPairs(pairLabels(labels, 'date', findTerms(lines)), ['period', 'expiry'])[0]?.value;
}

function findPaymentTerm({ lines }: ParsedDocument): Term | undefined {
  const netTerms = lines.flatMap((line): Term[] => {
    const match = NET_TERM.exec(line.folded);
    return match ? [{ line, ...getMatchRange(match), unit: 'day', count: Number(match[1]) }] : [];
  });
  const timeLimits = findTerms(lines).filter(({ line, start }) =>
    TIME_LIMIT_PREFIX.test(line.folded.slice(0, start)),
  );
  return [...netTerms, ...timeLimits].find(({ line }) => line.row.some(mentionsDeadline));
}

function addTerm(
  rule: DateRule,
  base: DateReading,
  term: Term | undefined,
  sign: 1 | -1,
): FoundDate | undefined {
  if (!term) return undefined;
  const count = term.count * sign;
  const date = term.unit === 'day' ? addDays(base.date, count) : addMonths(base.date, count, base.calendar);
  if (date === null) return undefined;
  return {
    rule,
    content: { type: 'date', date, calendar: base.calendar, alternatives: [] },
    span: term,
    reviewReasons: ['derived_expiry'],
  };
}

/** Calculates the date for `rule` from a printed term, such as "10 years", "net 30" or "90 days' notice". */
export function deriveDate(
  rule: DateRule,
  bases: BaseDates,
  document: ParsedDocument,
): FoundDate | undefined {
  if (rule.qualifier === 'notice') {
    const noticeTerm = findTerms(document.lines).find(({ line }) => line.row.some(mentionsNotice));
    return bases.expiry && addTerm(rule, bases.expiry, noticeTerm, -1);
  }
  if (rule.qualifier) return undefined;
  const start = bases.start ?? bases.issue;
  if (rule.key === 'expiry_date') return start && addTerm(rule, start, findValidityTerm(document), 1);
  // Only a rule that accepts "before" a date reads deadlines from sentences.
  return rule.roles.includes('before')
    ? bases.issue && addTerm(rule, bases.issue, findPaymentTerm(document), 1)
    : undefined;
}
