import type { PersianCatalog } from '../../catalog-types';
import { en } from './en';

export const fa: PersianCatalog<typeof en> = {
  appName: 'یادآور مدارک',
  actions: {
    add: 'افزودن',
    back: 'بازگشت',
    cancel: 'انصراف',
    close: 'بستن',
    delete: 'حذف',
    done: 'تمام',
    edit: 'ویرایش',
    goHome: 'بازگشت به خانه',
    more: 'بیشتر',
    openSettings: 'باز کردن تنظیمات',
    retry: 'تلاش دوباره',
    save: 'ذخیره',
    undo: 'بازگردانی',
  },
  tabs: { home: 'خانه', documents: 'مدارک', tasks: 'کارها', settings: 'تنظیمات' },
  languageNames: en.languageNames,
  calendars: { gregorian: 'میلادی', solar_hijri: 'شمسی', umm_al_qura: 'قمری' },
  categories: {
    bill: 'قبض',
    receipt: 'رسید',
    passport: 'گذرنامه',
    id_card: 'کارت شناسایی',
    driving_licence: 'گواهینامهٔ رانندگی',
    bank_card: 'کارت بانکی',
    insurance: 'بیمه',
    contract: 'قرارداد',
    letter: 'نامه',
    other: 'سایر',
  },
  discardEdits: {
    title: 'تغییرات کنار گذاشته شود؟',
    message: 'تغییراتی که اینجا داده‌اید ذخیره نشده است.',
    confirm: 'کنار گذاشتن تغییرات',
    cancel: 'ادامهٔ ویرایش',
  },
  cardWillBeMasked:
    'اینجا فقط چهار رقم آخر کارت ذخیره می‌شود، بدون کد امنیتی. ردیف «شماره کارت» در مدرک، شمارهٔ کامل را نگه می‌دارد.',
  actionFailed: 'انجام نشد، اما چیزی از دست نرفته است. دوباره تلاش کنید.',
  pageCount_one: '{{count}} صفحه',
  pageCount_other: '{{count}} صفحه',
};
