import type { LocalizedText } from '../../domain/trilingual';
import { NATIONAL_NUMBER_FORMATS, type RegionalCountryCode } from '../identifiers/number-formats';
import type { LabelRole } from '../labels/label-roles';
import { defineSubtype, type DocumentType, type FieldRule } from './document-type';
import { defineRenewalTask, EARLY_REMINDER_DAYS } from './renewal-task';

function defineIdentityFields(numberRules: readonly FieldRule[], ownExpiryRole: LabelRole): FieldRule[] {
  return [
    { key: 'holder_name', roles: ['name'] },
    ...numberRules,
    {
      key: 'expiry_date',
      roles: ['expiry', ownExpiryRole, 'end', 'period', 'range_end', 'until', 'renewal'],
      isRequired: true,
    },
    { key: 'issue_date', roles: ['issue', 'start', 'first_issue'] },
    { key: 'birth_date', roles: ['birth'] },
    { key: 'issuing_authority', roles: ['authority'] },
    { key: 'issue_place', roles: ['place'] },
  ];
}

export const PASSPORT: DocumentType = {
  category: 'passport',
  subtype: null,
  name: { en: 'Passport', ar: 'جواز سفر', fa: 'گذرنامه' },
  titles: 'passport, passeport, pasaporte, جواز سفر, گذرنامه',
  cues: 'passport {no|number}, place of birth, country code, given names, رقم الجواز, شماره گذرنامه',
  namedAfter: 'holder',
  maxTermYears: 11,
  fields: defineIdentityFields(
    [{ key: 'document_number', roles: ['passport_number', 'reference', 'number'] }],
    'passport_expiry',
  ),
  tasks: [
    defineRenewalTask({ en: 'passport', ar: 'جواز السفر', fa: 'گذرنامه' }, EARLY_REMINDER_DAYS.passport),
  ],
};

const ID_NUMBER: FieldRule = { key: 'document_number', roles: ['id_number', 'number'] };

export const ID_CARD: DocumentType = {
  category: 'id_card',
  subtype: null,
  name: { en: 'ID card', ar: 'بطاقة هوية', fa: 'کارت شناسایی' },
  titles: `
    {resident|national|} {identity|id|identification} card, {resident|residence|residency|golden|civil|civil id|cpr|personal} card
    {resident|national} identity, {residency|residence|resident} permit, {emirates|national|civil|resident} id, iqama
    بطاقة {الهوية|الهوية الوطنية|هوية مقيم|مقيم|إقامة|إثبات شخصية|الأحوال المدنية|الأحوال}, البطاقة {الوطنية|المدنية|الشخصية|السكانية|الذكية}
    الهوية {الوطنية|الشخصية}, هوية مقيم, رخصة إقامة
    کارت {هوشمند|شناسایی|} ملی, کارت ملی هوشمند, کارت شناسایی`,
  cues: `
    {id|civil|civil id|personal} {no|number}, nationality, date of birth, identity and citizenship
    رقم {الهوية|الإقامة|النسخة}, الرقم {المدني|الشخصي}, الجنسية, تاريخ الميلاد, الأحوال المدنية
    {شماره|کد} ملی, نام پدر, تاریخ تولد, ثبت احوال, پایان اعتبار`,
  namedAfter: 'holder',
  maxTermYears: 11,
  fields: defineIdentityFields([ID_NUMBER], 'residence_expiry'),
  tasks: [
    defineRenewalTask({ en: 'ID card', ar: 'بطاقة الهوية', fa: 'کارت شناسایی' }, EARLY_REMINDER_DAYS.permit),
  ],
};

export const DRIVING_LICENCE: DocumentType = {
  category: 'driving_licence',
  subtype: null,
  name: { en: 'Driving licence', ar: 'رخصة قيادة', fa: 'گواهینامه رانندگی' },
  titles: `
    {vehicle|} {driving|driver|driver s} {licence|license|permit}
    {رخصة|إجازة} {قيادة|سياقة|سوق} {مركبة|خاصة|}
    گواهینامه {رانندگی|پایه|موتورسیکلت}`,
  cues: `
    {licence|license} {no|number|class|type}, first issue, traffic {code|department}, permitted vehicles, date of birth
    رقم الرخصة, أول إصدار, {إدارة المرور|العامة للمرور}, تاريخ الميلاد
    شماره گواهینامه, پایه {یکم|اول|دوم|سوم}, راهور, راهنمایی و رانندگی, تاریخ تولد`,
  namedAfter: 'holder',
  fields: defineIdentityFields(
    [
      {
        key: 'document_number',
        roles: ['licence_number', 'file_number', 'number', 'id_number', 'reference'],
      },
      { key: 'reference', qualifier: 'id_number', roles: ['id_number'] },
    ],
    'licence_expiry',
  ),
  tasks: [
    defineRenewalTask(
      { en: 'driving licence', ar: 'رخصة القيادة', fa: 'گواهینامه رانندگی' },
      EARLY_REMINDER_DAYS.permit,
    ),
  ],
};

function defineIdCard(subtype: string, country: RegionalCountryCode, name: LocalizedText): DocumentType {
  const numberRule = { ...ID_NUMBER, format: NATIONAL_NUMBER_FORMATS[country] };
  const fields = defineIdentityFields([numberRule], 'residence_expiry');
  return defineSubtype(ID_CARD, { subtype, country, name, fields });
}

function defineLicence(subtype: string, country: RegionalCountryCode, name: LocalizedText): DocumentType {
  return defineSubtype(DRIVING_LICENCE, { subtype, country, name });
}

/** Unlike on Gulf licences, the national number is not the licence number. */
const IRANIAN_LICENCE = defineSubtype(DRIVING_LICENCE, {
  subtype: 'iran_licence',
  country: 'IR',
  name: { en: 'Iranian driving licence', ar: 'رخصة قيادة إيرانية', fa: 'گواهینامه رانندگی ایران' },
  fields: defineIdentityFields(
    [
      { key: 'document_number', roles: ['licence_number', 'number'], format: { pattern: /^\d{10}$/ } },
      { key: 'reference', qualifier: 'id_number', roles: ['id_number'], format: NATIONAL_NUMBER_FORMATS.IR },
    ],
    'licence_expiry',
  ),
});

const RESIDENCE_VISA = defineSubtype(ID_CARD, {
  subtype: 'residence_visa',
  name: { en: 'Residence visa', ar: 'تأشيرة إقامة', fa: 'ویزای اقامت' },
  titles: `
    {residence|residency|resident|entry|employment|visit|tourist|e} visa, residence, entry permit
    تأشيرة {إقامة|دخول|زيارة|}, إقامة, إذن دخول
    روادید, {ویزای|پروانه} اقامت`,
  cues: 'u i d, sponsor, accompanied by, الرقم الموحد, الكفيل',
  fields: defineIdentityFields(
    [
      { key: 'document_number', roles: ['file_number', 'number', 'id_number'] },
      { key: 'reference', qualifier: 'id_number', roles: ['id_number'] },
      { key: 'reference', qualifier: 'passport_number', roles: ['passport_number'] },
    ],
    'residence_expiry',
  ),
  tasks: [defineRenewalTask({ en: 'visa', ar: 'التأشيرة', fa: 'ویزا' }, EARLY_REMINDER_DAYS.permit)],
});

// prettier-ignore
export const IDENTITY_SUBTYPES = [
  defineIdCard('uae_id', 'AE', { en: 'Emirates ID', ar: 'بطاقة هوية إماراتية', fa: 'کارت شناسایی امارات' }),
  defineIdCard('saudi_id', 'SA', { en: 'Saudi ID', ar: 'بطاقة هوية سعودية', fa: 'کارت شناسایی عربستان' }),
  defineIdCard('qatar_id', 'QA', { en: 'Qatar ID', ar: 'بطاقة شخصية قطرية', fa: 'کارت شناسایی قطر' }),
  defineIdCard('kuwait_id', 'KW', { en: 'Kuwait Civil ID', ar: 'بطاقة مدنية كويتية', fa: 'کارت شناسایی کویت' }),
  defineIdCard('bahrain_id', 'BH', { en: 'Bahrain ID', ar: 'بطاقة هوية بحرينية', fa: 'کارت شناسایی بحرین' }),
  defineIdCard('oman_id', 'OM', { en: 'Oman ID', ar: 'بطاقة شخصية عُمانية', fa: 'کارت شناسایی عمان' }),
  defineIdCard('iran_id', 'IR', { en: 'Iranian national ID', ar: 'بطاقة وطنية إيرانية', fa: 'کارت ملی' }),
  {
    ...defineIdCard('saudi_iqama', 'SA', { en: 'Saudi Iqama', ar: 'هوية مقيم', fa: 'کارت اقامت عربستان' }),
    topics: 'iqama, resident identity, هوية مقيم, رقم الإقامة',
  },
  RESIDENCE_VISA,
  defineLicence('uae_licence', 'AE', { en: 'UAE driving licence', ar: 'رخصة قيادة إماراتية', fa: 'گواهینامه رانندگی امارات' }),
  defineLicence('saudi_licence', 'SA', { en: 'Saudi driving licence', ar: 'رخصة قيادة سعودية', fa: 'گواهینامه رانندگی عربستان' }),
  defineLicence('qatar_licence', 'QA', { en: 'Qatar driving licence', ar: 'رخصة قيادة قطرية', fa: 'گواهینامه رانندگی قطر' }),
  defineLicence('kuwait_licence', 'KW', { en: 'Kuwait driving licence', ar: 'رخصة قيادة كويتية', fa: 'گواهینامه رانندگی کویت' }),
  defineLicence('bahrain_licence', 'BH', { en: 'Bahrain driving licence', ar: 'رخصة قيادة بحرينية', fa: 'گواهینامه رانندگی بحرین' }),
  defineLicence('oman_licence', 'OM', { en: 'Oman driving licence', ar: 'رخصة قيادة عُمانية', fa: 'گواهینامه رانندگی عمان' }),
  IRANIAN_LICENCE,
];
