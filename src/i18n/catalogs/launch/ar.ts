import type { ArabicCatalog } from '../../catalog-types';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  lock: {
    title: 'مستنداتك مقفلة',
    message: 'افتح القفل ببصمة الوجه أو الإصبع أو برمز الدخول. ستصلك التذكيرات كالمعتاد.',
    unlock: 'فتح القفل',
    prompt: 'أكّد هويتك',
  },
  recovery: {
    database: {
      title: 'تعذّر فتح مستنداتك',
      message:
        'لم يُحذف شيء. إن كانت ذاكرة الجهاز ممتلئة فأفرغ بعض المساحة وحاول مجددًا. لا تحذف التطبيق، فحذفه يزيل مستنداتك.',
    },
    render: { title: 'تعذّر عرض هذه الشاشة', message: 'مستنداتك وتذكيراتك المحفوظة في أمان. حاول مرة أخرى.' },
  },
  notFound: {
    link: { title: 'الصفحة غير موجودة', message: 'هذا الرابط لا يفتح أي صفحة في التطبيق.' },
    document: { title: 'المستند غير موجود', message: 'ربما حُذف من هذا الجهاز أو من جهاز آخر.' },
    task: { title: 'المهمة غير موجودة', message: 'ربما حُذفت من هذا الجهاز أو من جهاز آخر.' },
  },
};
