import type { Category } from '../../domain/document';
import type { LocalizedText } from '../../domain/trilingual';

/**
 * The clauses that follow a document's name in its summary. `{}` stands for the value. No clause has a tense,
 * because a summary is stored, and no Arabic clause agrees in gender with the name.
 */
export const SUMMARY_CLAUSES = {
  subject: { en: ' about “{}”', ar: ' بشأن «{}»', fa: ' با موضوع «{}»' },
  amount: { en: ' for {}', ar: ' بمبلغ {}', fa: ' به مبلغ {}' },
  credit: { en: ', with a credit of {}', ar: '، برصيد دائن قدره {}', fa: '، با {} بستانکاری' },
  due_date: { en: ', due on {}', ar: '، تاريخ الاستحقاق {}', fa: '، با سررسید {}' },
  expiry_date: { en: ' valid until {}', ar: '، تاريخ الانتهاء {}', fa: ' با اعتبار تا {}' },
  payment_date: { en: ', paid on {}', ar: '، تاريخ الدفع {}', fa: '، پرداخت‌شده در {}' },
  issue_date: { en: ', dated {}', ar: '، بتاريخ {}', fa: '، به تاریخ {}' },
  insurance_expiry: { en: ' and insurance until {}', ar: '، والتأمين حتى {}', fa: ' و بیمه تا {}' },
} satisfies Record<string, LocalizedText>;

export type SummaryClause = keyof typeof SUMMARY_CLAUSES;

export const CATEGORY_CLAUSES: Partial<Record<Category, Partial<Record<SummaryClause, LocalizedText>>>> = {
  bill: { due_date: { ...SUMMARY_CLAUSES.due_date, fa: '، با مهلت پرداخت {}' } },
  insurance: {
    expiry_date: { en: ' with cover until {}', ar: ' بتغطية حتى {}', fa: ' با پوشش تا {}' },
  },
  contract: {
    expiry_date: { en: ', ending on {}', ar: '، تاريخ الانتهاء {}', fa: '، با تاریخ پایان {}' },
  },
  letter: { due_date: { en: ', with a deadline of {}', ar: '، آخر موعد {}', fa: '، با مهلت {}' } },
};

/** Wraps a date or an amount that is flagged for review. */
export const UNCONFIRMED_VALUE: LocalizedText = {
  en: '{} (unconfirmed)',
  ar: '{} (غير مؤكد)',
  fa: '{} (تأییدنشده)',
};

export const UNDATED_SUMMARY: LocalizedText = {
  en: '{} with no recorded date.',
  ar: '{} بلا تاريخ مسجّل.',
  fa: '{} بدون تاریخ ثبت‌شده.',
};
