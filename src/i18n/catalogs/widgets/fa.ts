import type { PersianCatalog } from '../../catalog-types';
import type { en } from './en';

export const fa: PersianCatalog<typeof en> = {
  pageSeparator: ' از ',
  noDate: 'بدون تاریخ',
  empty: 'چیزی اینجا نیست',
  more: 'بقیه در برنامه',
  unavailable: 'برای دیدن کارها برنامه را باز کنید',
  changeFilter: 'تغییر فیلتر',
  previousPage: 'صفحهٔ قبل',
  nextPage: 'صفحهٔ بعد',
};
