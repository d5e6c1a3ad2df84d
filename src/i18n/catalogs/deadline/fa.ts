import type { PersianCatalog } from '../../catalog-types';
import type { en } from './en';

export const fa: PersianCatalog<typeof en> = {
  dueOn: 'مهلت {{date}}',
  dueToday: 'مهلت امروز',
  dueTomorrow: 'مهلت فردا',
  wasDueOn: 'مهلت {{date}} بود',
  overdue: 'مهلت گذشته',
  paid: 'پرداخت‌شده',
  paidOn: 'پرداخت {{date}}',
  done: 'انجام‌شده',
  expired: 'منقضی شده',
  expiresToday: 'آخرین روز اعتبار',
  checkDate: 'تاریخ را بررسی کنید',
  daysLeft_one: '{{count}} روز مانده',
  daysLeft_other: '{{count}} روز مانده',
  monthsLeft_one: '{{count}} ماه مانده',
  monthsLeft_other: '{{count}} ماه مانده',
  yearsLeft_one: '{{count}} سال مانده',
  yearsLeft_other: '{{count}} سال مانده',
};
