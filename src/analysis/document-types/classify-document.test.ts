import { analyzeTable } from '../../../test/analyze-table';
import { DOCUMENT_TYPES } from './document-types';

it.each([
  ['bill', 'electricity_bill', 'قبض برق'],
  ['bill', 'water_bill', 'فاتورة المياه'],
  ['bill', 'gas_bill', 'Gas Bill'],
  ['bill', 'utility_bill', 'Coast Electricity & Water Authority\nTax Invoice\nAccount No. 2001'],
  ['bill', 'phone_bill', 'Falcon Telecom\nMonthly Bill'],
  ['bill', 'internet_bill', 'صورت‌حساب اینترنت'],
  ['bill', 'card_statement', 'Credit Card Statement\n4242 4242 4242 4242\nMinimum Payment 100.00'],
  ['bill', 'traffic_fine', 'إشعار مخالفة مرورية'],
  ['bill', 'school_fees', 'Tuition Fee Invoice'],
  ['bill', 'invoice', 'Tax Invoice\nBill To\nTotal 10.00'],
  ['receipt', null, 'Tax Invoice\n05/01/2027 18:42\nTotal 10.00\nCash 10.00'],
  ['passport', null, 'گذرنامه'],
  ['passport', null, 'Country Code | Passport No.\nGiven Names'],
  ['id_card', 'uae_id', 'United Arab Emirates\nIdentity Card\nNationality: Kuwait'],
  ['id_card', 'saudi_id', 'المملكة العربية السعودية\nالهوية الوطنية'],
  ['id_card', 'saudi_iqama', 'المملكة العربية السعودية\nهوية مقيم'],
  ['id_card', 'qatar_id', 'State of Qatar\nResidency Permit\nPassport Number N123456'],
  ['id_card', 'kuwait_id', 'دولة الكويت\nالبطاقة المدنية'],
  ['id_card', 'iran_id', 'کارت هوشمند ملی'],
  ['id_card', 'residence_visa', 'United Arab Emirates\nResidence Visa\nSponsor'],
  ['driving_licence', 'bahrain_licence', 'مملكة البحرين\nرخصة سياقة'],
  ['driving_licence', 'oman_licence', 'Sultanate of Oman\nDriving Licence'],
  ['driving_licence', 'iran_licence', 'گواهی‌نامه رانندگی\nشماره ملی\nنام پدر'],
  ['bank_card', null, '4242 4242 4242 4242'],
  ['insurance', 'motor_insurance', 'بیمه‌نامه شخص ثالث'],
  ['insurance', 'health_insurance', 'وثيقة تأمين صحي'],
  ['insurance', 'travel_insurance', 'Travel Insurance Certificate\nPassport No. X123456'],
  ['contract', 'tenancy_contract', 'عقد إيجار'],
  ['contract', null, 'Employment Contract'],
  ['letter', null, 'Dear Ms Reyes,\nYours sincerely'],
  ['letter', null, 'تحية طيبة\nتحديث بطاقة الهوية'],
  ['other', 'vehicle_inspection', 'گواهی معاینه فنی'],
  ['other', 'vehicle_registration', 'رخصة سير\nرقم اللوحة'],
  ['other', 'cheque', 'چک صیادی\nدر وجه'],
  ['other', 'trade_licence', 'Commercial Licence'],
  ['other', 'warranty', 'Warranty Card'],
  ['other', null, 'Lentil soup with lemon'],
])('recognizes %s / %s', async (category, subtype, table) => {
  expect(await analyzeTable(table)).toMatchObject({ category, subtype });
});

it('asks for review of an unknown kind of document', async () => {
  expect((await analyzeTable('Lentil soup with lemon')).reviewReasons).toEqual(['unknown_category']);
});

it('follows a chosen category', async () => {
  expect(await analyzeTable('Gas Bill', { category: 'receipt' })).toMatchObject({
    category: 'receipt',
    subtype: null,
  });
});

it('has no type with two rules for one field or one action', () => {
  const identities = DOCUMENT_TYPES.flatMap(({ category, subtype, fields, tasks }) =>
    [...fields, ...tasks].map((rule) => [category, subtype, rule.action ?? rule.key, rule.qualifier].join()),
  );

  expect([...new Set(identities)]).toEqual(identities);
});
