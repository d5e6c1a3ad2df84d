import { defineSubtype, type DocumentType, type FieldRule, type TaskRule } from './document-type';
import { defineRenewalTask, EARLY_REMINDER_DAYS } from './renewal-task';

const CONTRACT_NUMBER: FieldRule = {
  key: 'document_number',
  roles: ['contract_number', 'reference', 'number'],
};
const END_DATE: FieldRule = {
  key: 'expiry_date',
  roles: ['contract_end', 'end', 'period', 'expiry', 'range_end', 'until', 'renewal'],
};
const OTHER_DATES: FieldRule[] = [
  { key: 'issue_date', roles: ['issue', 'date'] },
  { key: 'issue_date', qualifier: 'start', roles: ['start', 'range_start', 'from'] },
  { key: 'due_date', roles: ['due'] },
  { key: 'due_date', qualifier: 'notice', roles: ['notice'] },
];

const GIVE_NOTICE: TaskRule = {
  action: 'give_notice',
  title: {
    en: 'Give notice if not renewing',
    ar: 'الإشعار في حال عدم التجديد',
    fa: 'اعلام در صورت عدم تمدید',
  },
  dateKey: 'due_date',
  dateQualifier: 'notice',
  condition: 'upcoming',
};

function definePaymentTask(title: TaskRule['title']): TaskRule {
  return { action: 'pay', title, dateKey: 'due_date', condition: 'upcoming' };
}

export const CONTRACT: DocumentType = {
  category: 'contract',
  subtype: null,
  name: { en: 'Contract', ar: 'عقد', fa: 'قرارداد' },
  titles: `
    {employment|service|services|maintenance|sale|loan|membership|} {contract|agreement}
    عقد {عمل|بيع|صيانة|خدمات|تمويل|}, اتفاقية
    قرارداد {کار|خدمات|فروش|}, مبایعه نامه, قولنامه, توافق نامه`,
  cues: `
    {first|second} party, {both|the} parties, hereby agree, contract {no|number|value|amount|period}, {start|end} date
    الطرف {الأول|الثاني}, الطرفان, الطرفين, {رقم|مدة|قيمة|بداية|نهاية|انتهاء} العقد
    طرف دوم, {شماره|مدت|موضوع|مبلغ} قرارداد`,
  namedAfter: 'holder',
  fields: [
    { key: 'holder_name', roles: ['tenant', 'customer', 'name'] },
    { key: 'issuing_authority', roles: ['owner', 'employer', 'seller'] },
    CONTRACT_NUMBER,
    END_DATE,
    ...OTHER_DATES,
    { key: 'amount', roles: ['contract_value', 'grand_total', 'total', 'amount_due'] },
  ],
  tasks: [
    defineRenewalTask({ en: 'contract', ar: 'العقد', fa: 'قرارداد' }, EARLY_REMINDER_DAYS.standard),
    GIVE_NOTICE,
    definePaymentTask({ en: 'Make payment', ar: 'سداد الدفعة', fa: 'پرداخت قسط' }),
  ],
};

export const TENANCY_CONTRACT = defineSubtype(CONTRACT, {
  subtype: 'tenancy_contract',
  name: { en: 'Tenancy contract', ar: 'عقد إيجار', fa: 'اجاره‌نامه' },
  titles: `
    {tenancy|lease|rental|rent} {contract|agreement}, residential lease
    {عقد|اتفاقية} {إيجار|تأجير}
    اجاره نامه, قرارداد اجاره`,
  cues: `
    tenant, landlord, lessor, lessee, {annual|monthly} rent, ejari, tawtheeq
    المستأجر, المؤجر, الإيجار السنوي, {مدة|قيمة} الإيجار
    اجاره بها, {مدت|مورد} اجاره, ودیعه`,
  fields: [
    { key: 'holder_name', roles: ['tenant', 'name'] },
    { key: 'issuing_authority', roles: ['owner'] },
    CONTRACT_NUMBER,
    { ...END_DATE, isRequired: true },
    ...OTHER_DATES,
    { key: 'amount', roles: ['rent', 'contract_value', 'monthly_rent', 'total'], isUsual: true },
    { key: 'amount', qualifier: 'deposit', roles: ['deposit'] },
  ],
  tasks: [
    defineRenewalTask({ en: 'tenancy', ar: 'عقد الإيجار', fa: 'اجاره‌نامه' }, EARLY_REMINDER_DAYS.tenancy),
    GIVE_NOTICE,
    definePaymentTask({ en: 'Pay rent', ar: 'دفع الإيجار', fa: 'پرداخت اجاره' }),
  ],
});
