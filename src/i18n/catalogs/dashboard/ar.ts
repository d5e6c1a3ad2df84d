import type { ArabicCatalog } from '../../catalog-types';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  title: 'اليوم',
  counts: { open: 'مفتوحة', due_soon: 'تستحق قريبًا', completed: 'مكتملة' },
  late: 'متأخرة',
  nextUp: 'المهمة التالية',
  recentDocuments: 'أحدث المستندات',
  seeAll: 'عرض الكل',
  seeAllLate: 'عرض الكل ({{total}})',
  noOpenTasks: { title: 'لا توجد مهام مفتوحة', message: 'ستظهر مهمتك التالية هنا.' },
  review: {
    title_zero: 'لا مستندات للمراجعة',
    title_one: 'مستند واحد للمراجعة',
    title_two: 'مستندان للمراجعة',
    title_few: '{{count}} مستندات للمراجعة',
    title_many: '{{count}} مستندًا للمراجعة',
    title_other: '{{count}} مستند للمراجعة',
    message: 'نظرة سريعة تُبقي تذكيراتك دقيقة.',
  },
};
