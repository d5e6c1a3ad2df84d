import type { PersianCatalog } from '../../catalog-types';
import type { en } from './en';

export const fa: PersianCatalog<typeof en> = {
  title: 'هم‌رسانی یا خروجی',
  documentCount_one: '{{count}} مدرک',
  documentCount_other: '{{count}} مدرک',
  language: 'زبان خروجی',
  formats: {
    text: { title: 'هم‌رسانی متن', description: 'جزئیات، آماده برای فرستادن در پیام' },
    pdf: { title: 'خروجی PDF', description: 'صفحه‌ها، خلاصه، جزئیات و کارها' },
    json: { title: 'خروجی JSON', description: 'داده برای برنامه‌های دیگر، به هر سه زبان' },
  },
  pdfArchiveDescription: 'هر مدرک یک PDF، در یک فایل ZIP',
  cardImages: { title: 'همراه با تصویر کارت', description: 'شمارهٔ کامل کارت در PDF دیده می‌شود' },
  progress: {
    title: 'در حال آماده‌سازی خروجی',
    ready: 'خروجی آماده است',
    position: 'مدرک {{position}} از {{total}}',
  },
  failure: {
    title: 'خروجی ساخته نشد',
    message: 'مدارک شما سالم است. فضای خالی دستگاه را بررسی و دوباره تلاش کنید.',
  },
  archiveName: 'مدارک',
  untitledName: 'مدرک',
  report: {
    details: 'جزئیات',
    tasks: 'کارها',
    unconfirmed: 'تأییدنشده',
    reviewNotice: 'برخی جزئیات خودکار خوانده شده و هنوز تأیید نشده‌اند. آن‌ها را با اصل مدرک تطبیق دهید.',
    completed: 'انجام‌شده',
    noDueDate: 'بدون سررسید',
    page: 'تصویر صفحهٔ {{position}} از {{total}}',
    cardImagesOmitted: 'تصویرها نیامده‌اند، چون شمارهٔ کارت در آن‌ها پیداست.',
    imageMissing: 'این تصویر هنوز روی دستگاه دانلود نشده بود.',
    origin: 'خروجی «{{appName}}» در {{date}}',
  },
};
