import type { PersianCatalog } from '../../catalog-types';
import type { en } from './en';

export const fa: PersianCatalog<typeof en> = {
  language: { section: 'زبان و تاریخ', title: 'زبان', system: 'زبان دستگاه' },
  secondaryReading: {
    title: 'زبان دوم مدارک',
    message: 'هر مدرک را می‌توانید به انگلیسی و به این زبان بخوانید.',
  },
  calendar: 'تقویم',
  appLock: {
    title: 'قفل برنامه',
    description: 'برنامه با چهره، اثر انگشت یا رمز دستگاه باز شود',
    unavailable: 'ابتدا برای دستگاه قفل صفحه بگذارید، سپس قفل برنامه را روشن کنید.',
  },
  privacy: {
    section: 'حریم خصوصی',
    title: 'مدارک شما نزد خودتان می‌ماند',
    statement:
      'مدارک روی همین دستگاه خوانده می‌شوند. حساب کاربری، تبلیغ و ردیابی در کار نیست و ما هیچ داده‌ای جمع نمی‌کنیم. نسخهٔ مدارک فقط به iCloud خودتان می‌رود، یا هر جا که خودتان هم‌رسانی کنید، خروجی بگیرید یا پشتیبان نگه دارید.',
  },
  version: '{{appName}}، نسخهٔ {{version}}',
};
