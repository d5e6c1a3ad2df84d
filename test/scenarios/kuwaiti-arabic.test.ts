/** A year of a Kuwaiti who reads only Arabic, allows notifications only in February, and spends July in London. */
import { enableNotifications } from '../../src/use-cases/reminders/notification-permission';
import { saveTask } from '../../src/use-cases/tasks/save-task';
import { parseSnapshot } from '../../src/widgets/widget-snapshot';
import { buildTaskInput } from '../build-task';
import { createSimulatedPhone } from './simulated-phone';

const BILL_LINES = [
  'دولة الكويت',
  'وزارة الكهرباء والماء',
  'فاتورة الكهرباء',
  'رقم الحساب: ٥٥٠١٢٣٤٥',
  'المبلغ المستحق: ١٢٫٧٥٠ د.ك',
  'تاريخ الاستحقاق: ٠٥/٠٣/٢٠٢٧',
];
const CIVIL_ID_LINES = [
  'دولة الكويت',
  'البطاقة المدنية',
  'الاسم: فهد سالم العتيبي',
  'الرقم المدني: 285031500123',
  'تاريخ الانتهاء: 2027/08/10',
];
const ENGLISH_POLICY_LINES = [
  'Motor Insurance Policy',
  'Policy Number: MTR-004417',
  'Expiry Date: 15/11/2027',
];
/** 1 Ramadan 1448 */
const ZAKAT_INPUT = {
  title: 'إخراج الزكاة',
  date: '2027-02-08',
  repeatIntervalMonths: 12,
  repeatCalendar: 'umm_al_qura',
};

let phone;

beforeAll(async () => {
  phone = await createSimulatedPhone({ timeZone: 'Asia/Kuwait', languageCode: 'ar' });
  phone.device.notifications.permission = 'requestable';
  for (const lines of [BILL_LINES, CIVIL_ID_LINES, ENGLISH_POLICY_LINES])
    await phone.scanPage('2027-01-09', lines);
  await phone.openApp('2027-01-09', (services) => saveTask(services, 'zakat', buildTaskInput(ZAKAT_INPUT)));

  await phone.openApp('2027-02-01', enableNotifications);

  phone.device.clock.setTimeZone('Europe/London');
  await phone.openApp('2027-07-01');
  phone.device.clock.setTimeZone('Asia/Kuwait');
  await phone.openApp('2027-08-01');

  phone.advanceToDate('2028-02-01');
});

it('reminds of the bill that was scanned before the permission, with three decimals', () => {
  expect(phone.listDelivered('دفع الفاتورة')).toEqual([
    '2027-03-04 09:00 | الموعد غدًا، 5 مارس | فاتورة كهرباء، وزارة الكهرباء والماء، 12.750 د.ك',
  ]);
});

it('reminds of the civil ID at 09:00 local time, which in London is 11:00 in Kuwait', () => {
  const cardName = 'بطاقة مدنية كويتية، فهد سالم العتيبي';

  expect(phone.listDelivered('تجديد بطاقة الهوية')).toEqual([
    `2027-06-11 09:00 | الموعد بعد 60 يومًا، في 10 أغسطس | ${cardName}`,
    `2027-07-11 11:00 | الموعد بعد 30 يومًا، في 10 أغسطس | ${cardName}`,
    `2027-08-03 09:00 | الموعد بعد 7 أيام، في 10 أغسطس | ${cardName}`,
    `2027-08-09 09:00 | الموعد غدًا، 10 أغسطس | ${cardName}`,
  ]);
});

it('reminds of the English policy in Arabic', () => {
  expect(phone.listDelivered('تجديد التأمين')).toEqual([
    '2027-10-16 09:00 | الموعد بعد 30 يومًا، في 15 نوفمبر | تأمين مركبة',
    '2027-11-08 09:00 | الموعد بعد 7 أيام، في 15 نوفمبر | تأمين مركبة',
    '2027-11-14 09:00 | الموعد غدًا، 15 نوفمبر | تأمين مركبة',
  ]);
});

it('repeats the yearly task after one lunar year', () => {
  expect(phone.listDelivered('إخراج الزكاة')).toEqual([
    '2027-02-07 09:00 | الموعد غدًا، 8 فبراير',
    '2028-01-27 09:00 | الموعد غدًا، 28 يناير',
  ]);
});

it('shows no Latin letter in the widgets or on the notification actions', () => {
  const { labels, openTasks } = parseSnapshot(phone.device.widgetStore.readSnapshot());
  const texts = [
    ...Object.values(labels.filters),
    ...openTasks.flatMap(({ title, subtitle, dueLabel, lateLabel }) => [
      title,
      subtitle,
      dueLabel,
      lateLabel,
    ]),
    ...Object.values(phone.device.notifications.labels),
  ];

  expect(openTasks).toHaveLength(4);
  expect(texts.join(' ')).not.toMatch(/[a-z]/i);
});
