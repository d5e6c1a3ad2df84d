import type { ArabicCatalog } from '../../catalog-types';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  language: { section: 'اللغة والتاريخ', title: 'اللغة', system: 'لغة الجهاز' },
  secondaryReading: { title: 'لغة القراءة الثانية', message: 'يمكن قراءة كل مستند بالإنجليزية وبهذه اللغة.' },
  calendar: 'التقويم',
  appLock: {
    title: 'قفل التطبيق',
    description: 'افتح التطبيق ببصمة الوجه أو الإصبع أو برمز الدخول',
    unavailable: 'اضبط قفل الشاشة على هذا الجهاز أولًا، ثم فعّل قفل التطبيق.',
  },
  privacy: {
    section: 'الخصوصية',
    title: 'أوراقك لك وحدك',
    statement:
      'تُقرأ المستندات على هذا الجهاز. لا حساب ولا إعلانات ولا تتبّع، ولا نجمع أي بيانات. لا تخرج أي نسخة إلا إلى حسابك في iCloud، أو حين تشاركها أو تصدّرها أو تنسخها احتياطيًا.',
  },
  version: '{{appName}}، الإصدار {{version}}',
};
