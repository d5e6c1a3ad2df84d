import { defineSubtype, type DocumentType } from './document-type';
import { defineRenewalTask, EARLY_REMINDER_DAYS } from './renewal-task';

export const INSURANCE: DocumentType = {
  category: 'insurance',
  subtype: null,
  name: { en: 'Insurance policy', ar: 'وثيقة تأمين', fa: 'بیمه‌نامه' },
  titles: `
    {insurance|takaful} {policy|certificate|card|schedule|id card|identification card}, policy {schedule|document|certificate|summary}, cover note, {medical|health} card
    {certificate|schedule|statement} of {motor|} insurance
    {وثيقة|بوليصة|شهادة|بطاقة|عقد} {التأمين|التكافل}, جدول {الوثيقة|وثيقة التأمين}
    بیمه نامه, {کارت|گواهی|دفترچه} بیمه, بیمه {حوادث|مسئولیت}`,
  cues: `
    insurance, takaful, policy {no|number|period}, policyholder, insured, insurer, premium, sum insured, deductible, excess
    period of {insurance|cover}
    للتأمين, رقم {الوثيقة|البوليصة}, المؤمن له, {مدة|فترة|قسط} التأمين, القسط, التحمل, التغطية
    بیمه, {حق|مدت|شرکت} بیمه, بیمه {گذار|گزار|گر|شده}, شماره بیمه نامه, تعهدات, ثالث, فرانشیز, خسارت`,
  namedAfter: 'issuer',
  maxTermYears: 1.5,
  fields: [
    { key: 'issuing_authority', roles: ['seller', 'authority'] },
    { key: 'holder_name', roles: ['insured', 'customer', 'name', 'owner'] },
    {
      key: 'document_number',
      roles: ['policy_number', 'member_number', 'contract_number', 'reference', 'number'],
    },
    {
      key: 'expiry_date',
      roles: ['insurance_expiry', 'period', 'expiry', 'contract_end', 'end', 'range_end', 'until', 'renewal'],
      isRequired: true,
    },
    { key: 'issue_date', roles: ['issue', 'date'] },
    { key: 'issue_date', qualifier: 'start', roles: ['start', 'range_start', 'from'] },
    {
      key: 'amount',
      roles: ['total_premium', 'amount_due', 'grand_total', 'total_with_tax', 'total', 'premium', 'paid'],
      isUsual: true,
    },
    { key: 'due_date', roles: ['due'] },
    { key: 'birth_date', qualifier: 'insured_birth', roles: ['birth'] },
    { key: 'reference', qualifier: 'member_number', roles: ['member_number'] },
    { key: 'reference', qualifier: 'plate_number', roles: ['plate_number'] },
  ],
  tasks: [
    defineRenewalTask({ en: 'insurance', ar: 'التأمين', fa: 'بیمه‌نامه' }, EARLY_REMINDER_DAYS.standard),
    {
      action: 'pay',
      title: { en: 'Pay premium', ar: 'دفع قسط التأمين', fa: 'پرداخت حق بیمه' },
      dateKey: 'due_date',
      condition: 'upcoming',
    },
  ],
};

export const INSURANCE_SUBTYPES = [
  defineSubtype(INSURANCE, {
    subtype: 'motor_insurance',
    name: { en: 'Car insurance', ar: 'تأمين مركبة', fa: 'بیمه خودرو' },
    titles: `
      {motor|car|vehicle|auto} {insurance|policy|takaful}, تأمين {مركبة|المركبات|سيارة|السيارات}
      {بیمه|بیمه نامه} {شخص ثالث|بدنه|خودرو|اتومبیل}`,
    topics:
      'motor, vehicle, chassis, third party, المركبة, المركبات, السيارة, ضد الغير, شخص ثالث, خودرو, پلاک',
  }),
  defineSubtype(INSURANCE, {
    subtype: 'health_insurance',
    name: { en: 'Health insurance', ar: 'تأمين صحي', fa: 'بیمه درمان' },
    titles: '{health|medical} {insurance|policy|takaful}, {تأمين|ضمان} {صحي|طبي}, بیمه {درمان|سلامت|تکمیلی}',
    topics: 'health, medical, inpatient, outpatient, dental, صحي, طبي, درمان, سلامت',
  }),
  defineSubtype(INSURANCE, {
    subtype: 'home_insurance',
    name: { en: 'Home insurance', ar: 'تأمين منزل', fa: 'بیمه منزل' },
    titles:
      '{home|property|contents|fire} {insurance|policy}, تأمين {المنزل|الممتلكات}, بیمه {آتش سوزی|منزل}',
    topics: 'home, contents, buildings, المنزل, المسكن, الممتلكات, آتش سوزی, مسکونی, زلزله',
  }),
  defineSubtype(INSURANCE, {
    subtype: 'travel_insurance',
    name: { en: 'Travel insurance', ar: 'تأمين سفر', fa: 'بیمه مسافرتی' },
    titles: 'travel {insurance|policy|takaful}, تأمين السفر, بیمه مسافرتی',
    topics: 'travel, trip, baggage, schengen, السفر, الأمتعة, مسافرتی, مسافرین',
  }),
  defineSubtype(INSURANCE, {
    subtype: 'life_insurance',
    maxTermYears: Infinity,
    name: { en: 'Life insurance', ar: 'تأمين على الحياة', fa: 'بیمه عمر' },
    titles: 'life {insurance|assurance|policy|takaful}, تأمين {على|} الحياة, بیمه {عمر|زندگی}',
    topics: 'life, death benefit, sum assured, الحياة, عمر و سرمایه گذاری',
  }),
];
