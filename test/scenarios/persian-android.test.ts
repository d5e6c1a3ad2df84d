/** A year of a Persian speaker in Tehran on the free plan, who moves to a new Android phone in June. */
import { saveTask } from '../../src/use-cases/tasks/save-task';
import { createBackupBytes, restoreBytes } from '../backup/backup-files';
import { buildTaskInput } from '../build-task';
import { readLibrary } from '../sync/devices';
import { createSimulatedPhone } from './simulated-phone';

const PHONE_OPTIONS = { timeZone: 'Asia/Tehran', languageCode: 'fa', isAndroid: true };
const GAS_BILL_LINES = [
  'شرکت گاز استان نمونه',
  'قبض گاز',
  'مبلغ قابل پرداخت: ۱,۲۵۰,۰۰۰ ریال',
  'مهلت پرداخت: ۱۴۰۵/۱۱/۰۵',
];
const LICENCE_LINES = [
  'جمهوری اسلامی ایران',
  'گواهینامه رانندگی',
  'نام و نام خانوادگی: رضا کریمی',
  'شماره گواهینامه: ۹۷۰۴۴۱۸۲۳۵',
  'تاریخ انقضا: ۱۴۰۶/۰۹/۱۵',
];
/** The last day of Farvardin. Mehr and the later months have only 30 days. */
const LOAN_INPUT = {
  title: 'قسط وام',
  date: '2027-04-20',
  repeatIntervalMonths: 3,
  repeatCalendar: 'solar_hijri',
};

let oldPhone, newPhone;

beforeAll(async () => {
  oldPhone = await createSimulatedPhone(PHONE_OPTIONS);
  await oldPhone.scanPage('2027-01-09', GAS_BILL_LINES);
  await oldPhone.scanPage('2027-01-09', LICENCE_LINES);
  await oldPhone.openApp('2027-01-09', (services) => saveTask(services, 'loan', buildTaskInput(LOAN_INPUT)));

  oldPhone.device.notifications.dropAlarms();
  await oldPhone.openApp('2027-01-20');
  await oldPhone.pressAction('2027-01-24', 'پرداخت قبض', 'done');
  await oldPhone.pressAction('2027-04-19', 'قسط وام', 'done');
  const backupBytes = await oldPhone.openApp('2027-06-01', (services) =>
    createBackupBytes(services, 'کلید خانه ۱۳۶۵'),
  );

  // The new phone's keyboard types the Arabic kaf and yeh, and ASCII digits. The app is never opened again.
  newPhone = await createSimulatedPhone(PHONE_OPTIONS);
  await newPhone.openApp('2027-06-02', (services) => restoreBytes(services, backupBytes, 'كليد خانه 1365'));
  newPhone.advanceToDate('2028-01-09');
});

it('reminds of the bill after a force stop dropped its alarm', () => {
  expect(oldPhone.listDelivered('پرداخت قبض')).toEqual([
    '2027-01-24 09:00 | سررسید: فردا، ۵ بهمن | قبض گاز، شرکت گاز استان نمونه، ۱٬۲۵۰٬۰۰۰ ریال',
  ]);
});

it('moves every row and image to the new phone', () => {
  expect(readLibrary(newPhone.device)).toEqual(readLibrary(oldPhone.device));
});

it('continues the instalments on the new phone, on the last day of every third Solar Hijri month', () => {
  expect([...oldPhone.listDelivered('قسط وام'), ...newPhone.listDelivered('قسط وام')]).toEqual([
    '2027-04-19 09:00 | سررسید: فردا، ۳۱ فروردین',
    '2027-07-21 09:00 | سررسید: فردا، ۳۱ تیر',
    '2027-10-21 09:00 | سررسید: فردا، ۳۰ مهر',
  ]);
});

it('reminds of the licence on the new phone', () => {
  const licenceName = 'گواهینامه رانندگی ایران، رضا کریمی';

  expect(newPhone.listDelivered('تمدید گواهینامه رانندگی')).toEqual([
    `2027-10-07 09:00 | سررسید: ۶۰ روز دیگر، ۱۵ آذر | ${licenceName}`,
    `2027-11-06 09:00 | سررسید: ۳۰ روز دیگر، ۱۵ آذر | ${licenceName}`,
    `2027-11-29 09:00 | سررسید: ۷ روز دیگر، ۱۵ آذر | ${licenceName}`,
    `2027-12-05 09:00 | سررسید: فردا، ۱۵ آذر | ${licenceName}`,
  ]);
});
