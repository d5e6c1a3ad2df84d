import type { PersianCatalog } from '../../catalog-types';
import type { en } from './en';

export const fa: PersianCatalog<typeof en> = {
  title: 'امروز',
  counts: { open: 'باز', due_soon: 'سررسید نزدیک', completed: 'انجام‌شده' },
  late: 'عقب‌افتاده',
  nextUp: 'کار بعدی',
  recentDocuments: 'مدارک اخیر',
  seeAll: 'همه',
  seeAllLate: 'همه ({{total}})',
  noOpenTasks: { title: 'کاری باقی نمانده', message: 'کار بعدی شما اینجا نشان داده می‌شود.' },
  review: {
    title_one: '{{count}} مدرک برای بررسی',
    title_other: '{{count}} مدرک برای بررسی',
    message: 'با یک نگاه، یادآوری‌ها دقیق می‌مانند.',
  },
};
