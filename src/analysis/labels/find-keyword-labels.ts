import { LONG_CODE } from '../identifiers/find-identifiers';
import type { TextLine } from '../layout/lay-out-pages';
import { createAlternation, expandPhrases } from '../text/expand-phrases';
import { detectScript } from '../text/script';
import { findMatches, getMatchRange } from '../text/text-range';
import type { Label, LabelsByLine } from './find-labels';
import type { LabelRole } from './label-roles';

type KeywordKind = 'date' | 'amount' | 'identifier';

/**
 * Word stems that tell the role of a label whose wording the tables lack. The first role that matches wins.
 */
const KEYWORD_STEMS: Record<KeywordKind, [LabelRole, string][]> = {
  date: [
    [
      'other_date',
      'previous, next, reading, disconnect, suspen, stop, تعليق, offer, penalt, late fee, غرام, سابق, قادم, مقبل, قراء, فصل, قطع, إيقاف, قبلی, بعدی, قرائت',
    ],
    ['birth', 'birth, ميلاد, ولاد, مواليد, تولد'],
    ['start', 'start, begin, commenc, بداي, بدء, ابتدا, شروع, آغاز'],
    [
      'due',
      'due, deadline, pay, settle, remit, debit, clear, closing, grace, سماح, فرصت, استحق, مستحق, سداد, سدد, دفع, تسديد, مهل, پرداخت, سررسید, تسویه, واریز',
    ],
    [
      'expiry',
      'expir, valid, ceas, laps, terminat, finish, vacat, renew, إخلاء, ابطال, انته, نتهي, نهاي, صلاح, صالح, انقض, اعتبار, معتبر, پایان, خاتمه',
    ],
    [
      'issue',
      'issu, generat, creat, grant, استخراج, اعطا, صدر, إصدار, تحرير, إعداد, إنشاء, صدور, صادر, تنظیم',
    ],
  ],
  amount: [
    [
      'other_amount',
      `
      previous, prior, last, minimum, maximum, limit, received, cover, insured, benefit
      سابق, ماضي, أدنى, أقصى, تغطي, قبلی, گذشته, حداقل, حداکثر, سقف, تعهد, پوشش`,
    ],
    ['current_charges', 'current, period, cycle, حالي, دوره'],
    ['premium', 'premium, contribution, policy, قسط, وثيق, حق بیمه, بیمه نامه'],
    ['rent', 'rent, إيجار, أجرة, اجاره'],
    ['amount_due', 'pay, due, owe, settle, مستحق, مطلوب, مطالب, سداد, تسديد, دفع, واجب, پرداخت'],
  ],
  identifier: [
    ['other_number', 'tax, vat, phone, call, mobile, serial, ضريب, هاتف, جوال, تسلسل, مسلسل, تلفن, سریال'],
    ['passport_number', 'passport, جواز, گذرنامه'],
    ['licence_number', 'licen, driv, رخص, گواهی'],
    ['policy_number', 'policy, insurance, cover, تغطي, وثيق, بوليص, تأمين, بیمه'],
    ['account_number', 'account, subscri, customer, client, حساب, اشتراك, مشترك, عميل, مشتری'],
    ['invoice_number', 'invoice, bill, فاتور, فاکتور, صورتحساب'],
    ['contract_number', 'contract, agreement, lease, عقد, اتفاق, قرارداد'],
    [
      'id_number',
      'identi, civil, national, personal, citizen, resident, مواطن, مقيم, تعريف, قومي, هوي, مدني, شخصي, ملی',
    ],
  ],
};

const KEYWORD_PATTERNS = Object.entries(KEYWORD_STEMS).flatMap(([kind, entries]) =>
  entries.map(([role, stems]) => ({
    kind,
    role,
    pattern: new RegExp(`(?<![a-z])(?:${createAlternation(expandPhrases(stems))})`),
  })),
);

/** Words of one script, up to a number or a punctuation mark that ends a label. */
const WORD_RUN = /[a-z]+(?:[ .'/-]{1,2}[a-z]+)*|[\u0621-\u06d3]+(?: [\u0621-\u06d3]+)*/g;
/** Says that a label is that of a number, although not of which. */
const NUMBER_WORD = /\b(?:no|number|ref|reference|id|code)\b|رقم|مرجع|معرف|شماره|شناسه|كد|^ش /;

function findLineKeywordLabels(line: TextLine, kind: KeywordKind): Label[] {
  if (line.words.length === 0) return [];
  return findMatches(line.folded, WORD_RUN).flatMap((match) => {
    const [words] = match;
    const isNumberLabel = kind === 'identifier' && NUMBER_WORD.test(words);
    // Without such a word, a heading would label any number under it.
    if (kind === 'identifier' && !isNumberLabel && !line.row.some((cell) => LONG_CODE.test(cell.folded)))
      return [];
    const keywordRole = KEYWORD_PATTERNS.find(
      (entry) => entry.kind === kind && entry.pattern.test(words),
    )?.role;
    const role = keywordRole ?? (isNumberLabel ? 'number' : undefined);
    if (!role) return [];
    return {
      line,
      ...getMatchRange(match),
      role,
      kind,
      script: detectScript(words),
      isQualified: true,
      isSubordinate: false,
    };
  });
}

/**
 * Returns labels that are recognized by a keyword alone. They are for values that no listed label has taken.
 */
export function findKeywordLabels(lines: readonly TextLine[], kind: KeywordKind): LabelsByLine {
  return new Map(lines.map((line) => [line, findLineKeywordLabels(line, kind)]));
}
