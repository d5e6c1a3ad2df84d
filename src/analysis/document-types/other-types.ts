import { defineSubtype, type DocumentType } from './document-type';
import { defineRenewalTask, EARLY_REMINDER_DAYS } from './renewal-task';

export const OTHER: DocumentType = {
  category: 'other',
  subtype: null,
  name: { en: 'Document', ar: 'مستند', fa: 'مدرک' },
  namedAfter: 'issuer',
  fields: [
    { key: 'issuing_authority', roles: ['authority', 'seller'] },
    { key: 'holder_name', roles: ['name', 'customer', 'insured', 'owner'] },
    { key: 'document_number', roles: ['licence_number', 'policy_number', 'member_number', 'id_number'] },
    {
      key: 'expiry_date',
      roles: [
        'expiry',
        'contract_end',
        'end',
        'licence_expiry',
        'residence_expiry',
        'insurance_expiry',
        'period',
        'renewal',
      ],
    },
    { key: 'due_date', roles: ['due', 'before', 'appointment'] },
    { key: 'issue_date', roles: ['issue', 'date', 'start'] },
    { key: 'amount', roles: ['amount_due', 'grand_total', 'total', 'amount'] },
    { key: 'reference', roles: ['reference', 'invoice_number', 'account_number'] },
  ],
  tasks: [
    defineRenewalTask({ en: 'document', ar: 'المستند', fa: 'مدرک' }, EARLY_REMINDER_DAYS.standard),
    {
      action: 'respond',
      title: { en: 'Follow up on document', ar: 'متابعة المستند', fa: 'پیگیری مدرک' },
      dateKey: 'due_date',
      condition: 'dated',
    },
  ],
};

export const OTHER_SUBTYPES = [
  defineSubtype(OTHER, {
    subtype: 'vehicle_registration',
    name: { en: 'Vehicle registration', ar: 'رخصة مركبة', fa: 'کارت خودرو' },
    titles: `
      {motor|} vehicle {licence|license|registration|ownership} {card|certificate|}, mulkiya, istimara
      رخصة {مركبة|سير|تسيير مركبة}, {ملكية|استمارة|دفتر|تسجيل|شهادة تسجيل} {مركبة|سيارة}
      کارت {خودرو|شناسایی خودرو|مشخصات وسیله نقلیه}`,
    cues: `
      plate, chassis, engine no, ins exp, t c no, empty weight
      رقم {اللوحة|القاعدة|الهيكل|المحرك}, انتهاء الترخيص, سنة الصنع
      شماره {شاسی|موتور}`,
    namedAfter: 'holder',
    fields: [
      { key: 'holder_name', roles: ['owner', 'name'] },
      { key: 'document_number', qualifier: 'plate_number', roles: ['plate_number'] },
      { key: 'expiry_date', roles: ['licence_expiry', 'expiry', 'end'], isRequired: true },
      { key: 'expiry_date', qualifier: 'insurance', roles: ['insurance_expiry'] },
      { key: 'issue_date', roles: ['issue', 'first_issue'] },
      { key: 'reference', qualifier: 'policy_number', roles: ['policy_number'] },
      { key: 'reference', qualifier: 'chassis_number', roles: ['chassis_number'] },
      { key: 'issue_place', roles: ['place', 'authority'] },
    ],
    tasks: [
      defineRenewalTask(
        { en: 'vehicle registration', ar: 'رخصة المركبة', fa: 'کارت خودرو' },
        EARLY_REMINDER_DAYS.standard,
      ),
      {
        ...defineRenewalTask(
          { en: 'car insurance', ar: 'تأمين المركبة', fa: 'بیمه خودرو' },
          EARLY_REMINDER_DAYS.standard,
        ),
        action: 'renew_insurance',
        dateQualifier: 'insurance',
      },
    ],
  }),
  defineSubtype(OTHER, {
    subtype: 'vehicle_inspection',
    name: { en: 'Vehicle inspection', ar: 'شهادة فحص فني', fa: 'گواهی معاینه فنی' },
    titles: `
      {vehicle|technical|periodic} {inspection|test} {certificate|report|}, mot test certificate
      {شهادة|تقرير|} الفحص {الفني|الدوري|الفني الدوري}
      {گواهی|برگه|کارت|} معاینه فنی {خودرو|}`,
    fields: [
      { key: 'issuing_authority', roles: ['authority'] },
      { key: 'document_number', qualifier: 'plate_number', roles: ['plate_number'] },
      { key: 'expiry_date', roles: ['expiry', 'end', 'period', 'until'], isRequired: true },
      { key: 'issue_date', roles: ['issue', 'date'] },
    ],
    tasks: [
      defineRenewalTask(
        { en: 'vehicle inspection', ar: 'الفحص الفني', fa: 'معاینه فنی' },
        EARLY_REMINDER_DAYS.standard,
      ),
    ],
  }),
  defineSubtype(OTHER, {
    subtype: 'cheque',
    name: { en: 'Cheque', ar: 'شيك', fa: 'چک' },
    titles: `
      cheque, pay against this cheque, pay to the order of, or bearer
      شيك, ادفعوا بموجب هذا الشيك
      چک {صیادی|}, به موجب این چک, شناسه {صیاد|صیادی}`,
    cues: `
      cheque {no|number}, this cheque, a c payee, or {order|bearer}, the order of
      هذا الشيك, أو لحامله, لأمر, رقم الشيك
      این چک, در وجه, حواله کرد, تاریخ به حروف`,
    fields: [
      { key: 'issuing_authority', roles: [] },
      { key: 'amount', roles: ['amount', 'total'], isRequired: true },
      { key: 'due_date', roles: ['due', 'date'], isRequired: true },
      { key: 'document_number', roles: ['cheque_number', 'number'] },
      { key: 'holder_name', qualifier: 'payee', roles: ['payee'] },
    ],
    tasks: [
      {
        action: 'pay',
        title: { en: 'Cheque due', ar: 'استحقاق الشيك', fa: 'سررسید چک' },
        dateKey: 'due_date',
        condition: 'dated',
      },
    ],
  }),
  defineSubtype(OTHER, {
    subtype: 'trade_licence',
    name: { en: 'Trade licence', ar: 'رخصة تجارية', fa: 'پروانه کسب' },
    titles: `
      {trade|commercial|business|professional|freelance} {licence|license|permit}, commercial registration certificate
      رخصة {تجارية|مهنية|صناعية}, شهادة السجل التجاري
      {پروانه|جواز} کسب`,
    cues: 'trade name, legal {form|type}, الاسم التجاري, الشكل القانوني, رسته',
    namedAfter: 'holder',
    fields: [
      { key: 'holder_name', roles: ['trade_name', 'name', 'owner'] },
      { key: 'document_number', roles: ['licence_number', 'number'] },
      { key: 'expiry_date', roles: ['licence_expiry', 'expiry', 'end', 'period'], isRequired: true },
      { key: 'issue_date', roles: ['issue', 'first_issue'] },
    ],
    tasks: [
      defineRenewalTask(
        { en: 'trade licence', ar: 'الرخصة التجارية', fa: 'پروانه کسب' },
        EARLY_REMINDER_DAYS.permit,
      ),
    ],
  }),
  defineSubtype(OTHER, {
    subtype: 'warranty',
    name: { en: 'Warranty', ar: 'شهادة ضمان', fa: 'ضمانت‌نامه' },
    titles:
      '{warranty|guarantee} {card|certificate}, {شهادة|بطاقة} ضمان, ضمانت نامه, {کارت|برگه} {گارانتی|ضمانت}',
    cues: 'warranty {period|expiry|ends}, {مدة|فترة|انتهاء} الضمان, {مدت|پایان} {گارانتی|ضمانت}',
    fields: [
      { key: 'issuing_authority', roles: ['seller'] },
      { key: 'holder_name', roles: ['customer', 'name'] },
      {
        key: 'expiry_date',
        roles: ['contract_end', 'end', 'expiry', 'period', 'range_end', 'until'],
        isRequired: true,
      },
      { key: 'issue_date', roles: ['start', 'payment', 'issue', 'date'] },
      { key: 'reference', roles: ['reference', 'invoice_number', 'number'] },
    ],
    tasks: [
      {
        action: 'check_warranty',
        title: {
          en: 'Check product before warranty ends',
          ar: 'فحص المنتج قبل انتهاء الضمان',
          fa: 'بررسی کالا پیش از پایان گارانتی',
        },
        dateKey: 'expiry_date',
        earlyReminderDays: EARLY_REMINDER_DAYS.standard,
        condition: 'upcoming',
      },
    ],
  }),
];
