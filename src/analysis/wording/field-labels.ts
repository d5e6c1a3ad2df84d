import type { Category } from '../../domain/document';
import type { FieldKey } from '../../domain/extracted-field';
import type { LocalizedText } from '../../domain/trilingual';

export const KEY_LABELS: Record<FieldKey, LocalizedText> = {
  holder_name: { en: 'Name', ar: 'الاسم', fa: 'نام' },
  document_number: { en: 'Document number', ar: 'رقم المستند', fa: 'شماره مدرک' },
  issuing_authority: { en: 'Issued by', ar: 'جهة الإصدار', fa: 'صادرکننده' },
  issue_place: { en: 'Place of issue', ar: 'مكان الإصدار', fa: 'محل صدور' },
  issue_date: { en: 'Issue date', ar: 'تاريخ الإصدار', fa: 'تاریخ صدور' },
  expiry_date: { en: 'Expiry date', ar: 'تاريخ الانتهاء', fa: 'تاریخ انقضا' },
  due_date: { en: 'Due date', ar: 'تاريخ الاستحقاق', fa: 'تاریخ سررسید' },
  payment_date: { en: 'Payment date', ar: 'تاريخ الدفع', fa: 'تاریخ پرداخت' },
  birth_date: { en: 'Date of birth', ar: 'تاريخ الميلاد', fa: 'تاریخ تولد' },
  amount: { en: 'Amount', ar: 'المبلغ', fa: 'مبلغ' },
  reference: { en: 'Reference', ar: 'الرقم المرجعي', fa: 'شماره مرجع' },
  card_number: { en: 'Card number', ar: 'رقم البطاقة', fa: 'شماره کارت' },
  custom: { en: 'Detail', ar: 'معلومة إضافية', fa: 'اطلاعات بیشتر' },
};

/** Labels that replace the label of the key. */
export const QUALIFIER_LABELS = {
  account_number: { en: 'Account number', ar: 'رقم الحساب', fa: 'شماره اشتراک' },
  bill_id: { en: 'Bill ID', ar: 'معرّف الفاتورة', fa: 'شناسه قبض' },
  biller_code: { en: 'Biller code', ar: 'رمز المفوتر', fa: 'کد صادرکننده قبض' },
  chassis_number: { en: 'Chassis number', ar: 'رقم الهيكل', fa: 'شماره شاسی' },
  deposit: { en: 'Deposit', ar: 'مبلغ التأمين', fa: 'ودیعه' },
  id_number: { en: 'ID number', ar: 'رقم الهوية', fa: 'شماره شناسایی' },
  insurance: { en: 'Insurance expiry', ar: 'تاريخ انتهاء التأمين', fa: 'تاریخ انقضای بیمه' },
  insured_birth: { en: 'Insured’s date of birth', ar: 'تاريخ ميلاد المؤمَّن له', fa: 'تاریخ تولد بیمه‌شده' },
  invoice_number: { en: 'Invoice number', ar: 'رقم الفاتورة', fa: 'شماره صورت‌حساب' },
  member_number: { en: 'Member number', ar: 'رقم العضوية', fa: 'شماره عضویت' },
  minimum_payment: { en: 'Minimum payment', ar: 'الحد الأدنى للسداد', fa: 'حداقل پرداخت' },
  notice: { en: 'Notice deadline', ar: 'آخر موعد للإشعار', fa: 'مهلت اعلام عدم تمدید' },
  passport_number: { en: 'Passport number', ar: 'رقم جواز السفر', fa: 'شماره گذرنامه' },
  payee: { en: 'Payee', ar: 'المستفيد', fa: 'در وجه' },
  payment_id: { en: 'Payment ID', ar: 'رقم السداد', fa: 'شناسه پرداخت' },
  plate_number: { en: 'Plate number', ar: 'رقم اللوحة', fa: 'شماره پلاک' },
  policy_number: { en: 'Policy number', ar: 'رقم الوثيقة', fa: 'شماره بیمه‌نامه' },
  start: { en: 'Start date', ar: 'تاريخ البدء', fa: 'تاریخ شروع' },
  subject: { en: 'Subject', ar: 'الموضوع', fa: 'موضوع' },
} satisfies Record<string, LocalizedText>;

export type Qualifier = keyof typeof QUALIFIER_LABELS;

/**
 * The qualifiers of the second row of a name that is printed in two scripts, with the suffix of its label.
 */
export const SCRIPT_SUFFIXES = {
  in_english: { en: '(English)', ar: '(بالإنجليزية)', fa: '(انگلیسی)' },
  in_arabic: { en: '(Arabic)', ar: '(بالعربية)', fa: '(عربی)' },
  in_persian: { en: '(Persian)', ar: '(بالفارسية)', fa: '(فارسی)' },
} satisfies Record<string, LocalizedText>;

export type ScriptQualifier = keyof typeof SCRIPT_SUFFIXES;

export const CATEGORY_LABELS: Partial<Record<Category, Partial<Record<FieldKey, LocalizedText>>>> = {
  bill: {
    holder_name: { en: 'Customer', ar: 'العميل', fa: 'مشترک' },
    amount: { en: 'Amount due', ar: 'المبلغ المستحق', fa: 'مبلغ قابل پرداخت' },
    due_date: { ...KEY_LABELS.due_date, fa: 'مهلت پرداخت' },
  },
  receipt: {
    issuing_authority: { en: 'Merchant', ar: 'البائع', fa: 'فروشنده' },
    amount: { en: 'Total', ar: 'الإجمالي', fa: 'مبلغ کل' },
  },
  passport: { document_number: QUALIFIER_LABELS.passport_number },
  id_card: { document_number: QUALIFIER_LABELS.id_number },
  driving_licence: { document_number: { en: 'Licence number', ar: 'رقم الرخصة', fa: 'شماره گواهینامه' } },
  bank_card: {
    holder_name: { en: 'Cardholder', ar: 'حامل البطاقة', fa: 'دارنده کارت' },
    issuing_authority: { en: 'Bank', ar: 'البنك', fa: 'بانک' },
  },
  insurance: {
    holder_name: { en: 'Policyholder', ar: 'المؤمَّن له', fa: 'بیمه‌گذار' },
    issuing_authority: { en: 'Insurer', ar: 'شركة التأمين', fa: 'بیمه‌گر' },
    document_number: QUALIFIER_LABELS.policy_number,
    amount: { en: 'Premium', ar: 'قسط التأمين', fa: 'حق بیمه' },
  },
  contract: {
    issuing_authority: { en: 'Other party', ar: 'الطرف الآخر', fa: 'طرف قرارداد' },
    document_number: { en: 'Contract number', ar: 'رقم العقد', fa: 'شماره قرارداد' },
    expiry_date: { en: 'End date', ar: 'تاريخ الانتهاء', fa: 'تاریخ پایان' },
  },
  letter: {
    holder_name: { en: 'Recipient', ar: 'المرسل إليه', fa: 'گیرنده' },
    issuing_authority: { en: 'Sender', ar: 'المرسل', fa: 'فرستنده' },
    issue_date: { en: 'Letter date', ar: 'تاريخ الرسالة', fa: 'تاریخ نامه' },
    due_date: { en: 'Deadline', ar: 'آخر موعد', fa: 'مهلت' },
  },
};
