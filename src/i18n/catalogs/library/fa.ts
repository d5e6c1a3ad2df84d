import type { PersianCatalog } from '../../catalog-types';
import type { en } from './en';

export const fa: PersianCatalog<typeof en> = {
  addDocument: 'افزودن مدرک',
  search: { label: 'جست‌وجوی مدارک', placeholder: 'نام، شماره یا متن', clear: 'پاک کردن جست‌وجو' },
  scopes: {
    all: 'همه {{total}}',
    expiring: 'رو به انقضا {{total}}',
    review: 'برای بررسی {{total}}',
    archived: 'بایگانی {{total}}',
  },
  kind: { title: 'نوع', any: 'همهٔ انواع' },
  person: { title: 'شخص', any: 'همهٔ افراد' },
  sort: {
    title: 'ترتیب نمایش',
    next_date: { label: 'نزدیک‌ترین موعد', description: 'آنچه زودتر سررسید یا منقضی می‌شود' },
    newest: { label: 'تازه‌ترین', description: 'آنچه به‌تازگی افزوده‌اید' },
  },
  badges: {
    archived: 'بایگانی‌شده',
    checkDocument: 'نیاز به بررسی',
    checkDetails_one: 'بررسی {{count}} مورد',
    checkDetails_other: 'بررسی {{count}} مورد',
  },
  empty: {
    title: 'هنوز مدرکی ندارید',
    message:
      'قبض، کارت شناسایی یا گذرنامه را اضافه کنید تا پیش از موعد یادآوری شود. مدارک فقط روی همین دستگاه خوانده می‌شوند.',
    scan: 'اسکن',
    import: 'وارد کردن',
    enterManually: 'ثبت دستی',
  },
  noResults: {
    search: {
      title: 'چیزی پیدا نشد',
      message: 'املا را بررسی کنید، یا نام، شماره یا واژه‌ای از متن مدرک را بنویسید.',
    },
    filters: { title: 'مدرکی پیدا نشد', message: 'هیچ مدرکی با همهٔ انتخاب‌های شما جور نیست.' },
    all: {
      title: 'همه‌چیز بایگانی شده است',
      message: 'مدارک شما در بایگانی‌اند و همچنان در جست‌وجو پیدا می‌شوند.',
    },
    expiring: {
      title: 'چیزی رو به انقضا نیست',
      message: 'کارت‌ها، گواهینامه‌ها و بیمه‌نامه‌ها از سه ماه پیش از انقضا اینجا می‌آیند.',
    },
    review: {
      title: 'چیزی برای بررسی نیست',
      message: 'اگر تاریخ یا مبلغی روشن نباشد، مدرکش را اینجا می‌بینید.',
    },
    archived: {
      title: 'بایگانی خالی است',
      message: 'با بایگانی یک مدرک، یادآوری‌هایش قطع می‌شود ولی در جست‌وجو می‌ماند.',
    },
    clearFilters: 'برداشتن فیلترها',
  },
  detailPlaceholder: {
    title: 'مدرکی را انتخاب کنید',
    message: 'صفحه‌ها، جزئیات و کارهایش اینجا نشان داده می‌شود.',
  },
  selection: {
    start: 'انتخاب مدارک',
    count: '{{total}} مورد',
    selectAll: 'انتخاب همه',
    selectNone: 'لغو انتخاب',
    archive: 'بایگانی',
    unarchive: 'بازگرداندن',
    export: 'خروجی',
    archived_one: '{{count}} مدرک بایگانی شد',
    archived_other: '{{count}} مدرک بایگانی شد',
    unarchived_one: '{{count}} مدرک از بایگانی درآمد',
    unarchived_other: '{{count}} مدرک از بایگانی درآمد',
    deleteTitle_one: '{{count}} مدرک حذف شود؟',
    deleteTitle_other: '{{count}} مدرک حذف شود؟',
    confirmDelete: 'حذف همیشگی',
    deleteMessage: 'صفحه‌ها، جزئیات، کارها و یادآوری‌ها هم حذف می‌شوند. این کار برگشت‌پذیر نیست.',
  },
  picker: { title: 'پیوند به مدرک', none: 'بدون مدرک', searchHint: 'برای یافتن مدارک دیگر جست‌وجو کنید.' },
};
