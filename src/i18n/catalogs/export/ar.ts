import type { ArabicCatalog } from '../../catalog-types';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  title: 'مشاركة أو تصدير',
  documentCount_zero: 'لا مستندات',
  documentCount_one: 'مستند واحد',
  documentCount_two: 'مستندان',
  documentCount_few: '{{count}} مستندات',
  documentCount_many: '{{count}} مستندًا',
  documentCount_other: '{{count}} مستند',
  language: 'لغة التصدير',
  formats: {
    text: { title: 'مشاركة كنص', description: 'التفاصيل جاهزة للإرسال في رسالة' },
    pdf: { title: 'تصدير بصيغة PDF', description: 'الصفحات والملخص والتفاصيل والمهام' },
    json: { title: 'تصدير بصيغة JSON', description: 'بيانات للتطبيقات الأخرى باللغات الثلاث' },
  },
  pdfArchiveDescription: 'ملف PDF لكل مستند داخل ملف ZIP',
  cardImages: { title: 'تضمين صور البطاقات', description: 'تُظهر رقم البطاقة كاملًا في ملف PDF' },
  progress: { title: 'جارٍ تجهيز الملف', ready: 'الملف جاهز', position: 'المستند {{position}} من {{total}}' },
  failure: {
    title: 'تعذّر التصدير',
    message: 'مستنداتك محفوظة. تأكد من وجود مساحة كافية على الجهاز ثم حاول مجددًا.',
  },
  archiveName: 'المستندات',
  untitledName: 'مستند',
  report: {
    details: 'التفاصيل',
    tasks: 'المهام',
    unconfirmed: 'غير مؤكد',
    reviewNotice: 'قُرئت بعض التفاصيل آليًا ولم تُؤكَّد بعد. طابِقها مع الأصل.',
    completed: 'مكتملة',
    noDueDate: 'بلا تاريخ استحقاق',
    page: 'صورة الصفحة {{position}} من {{total}}',
    cardImagesOmitted: 'لم تُرفق الصور لأنها تُظهر رقم بطاقة.',
    imageMissing: 'لم تكن هذه الصورة قد نُزّلت على الجهاز.',
    origin: 'صُدِّر من «{{appName}}» في {{date}}',
  },
};
