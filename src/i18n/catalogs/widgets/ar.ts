import type { ArabicCatalog } from '../../catalog-types';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  pageSeparator: ' من ',
  noDate: 'بلا تاريخ',
  empty: 'لا شيء هنا',
  more: 'المزيد في التطبيق',
  unavailable: 'افتح التطبيق لعرض مهامك',
  changeFilter: 'تغيير التصفية',
  previousPage: 'الصفحة السابقة',
  nextPage: 'الصفحة التالية',
};
