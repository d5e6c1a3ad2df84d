import { defineSubtype, type DocumentType, type FieldRule, type TaskRule } from './document-type';

const DUE_DATE: FieldRule = {
  key: 'due_date',
  roles: ['due', 'last_payment', 'payment', 'before', 'until'],
  isRequired: true,
};

const PAY_BILL: TaskRule = {
  action: 'pay',
  title: { en: 'Pay bill', ar: 'دفع الفاتورة', fa: 'پرداخت قبض' },
  dateKey: 'due_date',
  condition: 'payable',
};

export const BILL: DocumentType = {
  category: 'bill',
  subtype: null,
  name: { en: 'Bill', ar: 'فاتورة', fa: 'قبض' },
  titles: `
    {monthly|your|} bill, {account|billing|monthly} statement, statement of account, payment {notice|reminder|request}
    {utility|patient} statement, {reminder|overdue|demand} notice, council tax
    فاتورة {استهلاك|شهرية|}, فاتورتك, إشعار مطالبة, كشف حساب, {إشعار|مطالبة} {سداد|دفع|مالية}
    قبض, صورتحساب`,
  cues: `
    due {date|by|on}, {amount|balance|total|payment} due, {pay|payable} {by|before|on or before}, previous balance
    {account|a c} {no|number}, invoice {no|number|#|date}, due, billed, {bill|billing} {period|cycle}, {bill|billed|ship} to, meter, payments received, current charges
    payment terms, {bank|banking} details, iban, swift, remit, purchase order, po number, late payment
    تاريخ {الاستحقاق|الفصل|الفاتورة}, {المبلغ|الإجمالي} {المستحق|المطلوب}, آخر موعد, الرصيد السابق, رقم {الحساب|المشترك|الفاتورة}
    فترة الفاتورة, العداد, الاستهلاك, يرجى {السداد|الدفع}
    شناسه {قبض|پرداخت}, مهلت پرداخت, سررسید, بدهی, قرائت, شماره اشتراک, آبونمان, قبض {آب|برق|گاز|تلفن} شما, پرداخت {نمایید|کنید}`,
  namedAfter: 'issuer',
  fields: [
    { key: 'issuing_authority', roles: ['seller', 'authority'] },
    {
      key: 'amount',
      roles: [
        'amount_due',
        'grand_total',
        'total_with_tax',
        'total',
        'balance',
        'amount',
        'credit',
        'current_charges',
        'change',
      ],
      isRequired: true,
    },
    { key: 'amount', qualifier: 'minimum_payment', roles: ['minimum_payment'] },
    DUE_DATE,
    { key: 'issue_date', roles: ['issue', 'date'] },
    { key: 'reference', qualifier: 'invoice_number', roles: ['invoice_number', 'invoice_title'] },
    { key: 'reference', qualifier: 'bill_id', roles: ['bill_id'] },
    { key: 'reference', qualifier: 'account_number', roles: ['account_number', 'contract_number'] },
    { key: 'reference', qualifier: 'payment_id', roles: ['payment_id'] },
    { key: 'reference', roles: ['reference', 'number'] },
    { key: 'reference', qualifier: 'biller_code', roles: ['biller_code'] },
    { key: 'holder_name', roles: ['customer', 'name', 'tenant'] },
  ],
  tasks: [PAY_BILL],
};

const FIELDS_WITH_OPTIONAL_DUE_DATE = BILL.fields.map((rule) =>
  rule === DUE_DATE ? { ...rule, isRequired: false } : rule,
);

export const BILL_SUBTYPES = [
  defineSubtype(BILL, {
    subtype: 'utility_bill',
    name: { en: 'Utility bill', ar: 'فاتورة خدمات', fa: 'قبض خدمات شهری' },
    titles: `
      {utility|utilities|green|cooling} bill, {electricity|power} {and|} water {bill|invoice}, water {and|} electricity bill
      فاتورة {الكهرباء والمياه|الكهرباء والماء|المياه والكهرباء|الماء والكهرباء|المرافق}
      قبض آب و برق`,
    topics: `
      electricity {and|} water, water {and|} {electricity|power}, district cooling, dewa, sewa, addc, kahramaa, ewa
      {الكهرباء|للكهرباء} {والمياه|والماء|ومياه|وماء}, {المياه|الماء|للماء} والكهرباء, كهرماء`,
  }),
  defineSubtype(BILL, {
    subtype: 'electricity_bill',
    name: { en: 'Electricity bill', ar: 'فاتورة كهرباء', fa: 'قبض برق' },
    titles:
      '{electricity|electric|power|energy} {bill|invoice}, فاتورة {استهلاك|} الكهرباء, {قبض|صورتحساب} برق',
    topics: 'electricity, kwh, الكهرباء, للكهرباء, كيلوواط, برق, کیلووات, توانیر',
  }),
  defineSubtype(BILL, {
    subtype: 'water_bill',
    name: { en: 'Water bill', ar: 'فاتورة مياه', fa: 'قبض آب' },
    titles: 'water {bill|invoice}, فاتورة {استهلاك|} {المياه|الماء}, {قبض|صورتحساب} آب',
    topics: 'water, sewerage, المياه, للمياه, الصرف الصحي, آب و فاضلاب, آب بها, آبفا',
  }),
  defineSubtype(BILL, {
    subtype: 'gas_bill',
    name: { en: 'Gas bill', ar: 'فاتورة غاز', fa: 'قبض گاز' },
    titles: 'gas {bill|invoice}, فاتورة الغاز, {قبض|صورتحساب} گاز',
    topics: 'gas, الغاز, للغاز, گاز, گازبها',
  }),
  defineSubtype(BILL, {
    subtype: 'phone_bill',
    name: { en: 'Phone bill', ar: 'فاتورة هاتف', fa: 'قبض تلفن' },
    titles: `
      {phone|mobile|telephone|postpaid} {bill|invoice}, فاتورة {الهاتف|الجوال|الاتصالات}
      {قبض|صورتحساب} {تلفن|تلفن همراه|تلفن ثابت|موبایل}`,
    topics: `
      telecom, telecommunications, postpaid, roaming, etisalat, ooredoo, omantel, batelco, mobily, zain, stc
      الاتصالات, للاتصالات, المكالمات, التجوال, مخابرات, همراه اول, ایرانسل, رایتل, مکالمه`,
  }),
  defineSubtype(BILL, {
    subtype: 'internet_bill',
    name: { en: 'Internet bill', ar: 'فاتورة إنترنت', fa: 'قبض اینترنت' },
    titles: '{internet|broadband|fibre|fiber} {bill|invoice}, فاتورة الإنترنت, {قبض|صورتحساب} اینترنت',
    topics: 'internet, broadband, home {fibre|fiber}, adsl, الإنترنت, الألياف, اینترنت, فیبر نوری',
  }),
  defineSubtype(BILL, {
    subtype: 'card_statement',
    name: { en: 'Card statement', ar: 'كشف حساب بطاقة', fa: 'صورت‌حساب کارت' },
    titles:
      '{credit|} card statement, كشف {حساب|} {البطاقة|البطاقة الائتمانية|بطاقة الائتمان}, صورتحساب کارت',
    cues: 'minimum {payment|amount} {due|}, available credit, الحد الأدنى {للدفع|للسداد}',
  }),
  defineSubtype(BILL, {
    subtype: 'traffic_fine',
    name: { en: 'Traffic fine', ar: 'مخالفة مرورية', fa: 'جریمه رانندگی' },
    titles: `
      {traffic|parking|speeding} {fine|violation|ticket}, penalty {charge|} notice
      {إشعار|} مخالفة {مرورية|مرور|سير}, إشعار مخالفة
      {برگ|برگه|قبض} جریمه, {جریمه|تخلف} رانندگی, خلافی خودرو`,
    cues: '{fine|violation} {amount|date}, black points, {قيمة|مبلغ|تاريخ|رقم} المخالفة, {مبلغ جریمه|تاریخ تخلف}',
    fields: [
      ...FIELDS_WITH_OPTIONAL_DUE_DATE,
      { key: 'reference', qualifier: 'plate_number', roles: ['plate_number'] },
    ],
    tasks: [{ ...PAY_BILL, title: { en: 'Pay fine', ar: 'دفع المخالفة', fa: 'پرداخت جریمه' } }],
  }),
  defineSubtype(BILL, {
    subtype: 'school_fees',
    name: { en: 'School fees', ar: 'رسوم دراسية', fa: 'شهریه' },
    titles: `
      {school|tuition|term} {fee|fees} {invoice|notice|statement|}
      {فاتورة|إشعار|} الرسوم {الدراسية|المدرسية}
      {صورتحساب|فیش} شهریه`,
    topics: 'tuition, student, academic year, الطالب, الطالبة, العام الدراسي, شهریه, دانش آموز, سال تحصیلی',
    tasks: [{ ...PAY_BILL, title: { en: 'Pay school fees', ar: 'دفع الرسوم الدراسية', fa: 'پرداخت شهریه' } }],
  }),
  defineSubtype(BILL, {
    subtype: 'invoice',
    name: { en: 'Invoice', ar: 'فاتورة', fa: 'فاکتور' },
    titles:
      '{tax|vat|commercial|proforma|sales|} invoice, debit note, فاتورة {ضريبية|مبيعات}, {پیش|} فاکتور {فروش|}',
    fields: FIELDS_WITH_OPTIONAL_DUE_DATE,
  }),
];
