import type { ArabicCatalog } from '../../catalog-types';
import type { en } from './en';

export const ar: ArabicCatalog<typeof en> = {
  channelName: 'التذكيرات',
  actions: { done: 'تم', snooze: 'ذكّرني لاحقًا' },
  due: {
    dateAndTime: '{{date}} الساعة {{time}}',
    today: 'الموعد اليوم، {{deadline}}',
    tomorrow: 'الموعد غدًا، {{deadline}}',
    inDays_zero: 'الموعد اليوم، {{deadline}}',
    inDays_one: 'الموعد بعد يوم، في {{deadline}}',
    inDays_two: 'الموعد بعد يومين، في {{deadline}}',
    inDays_few: 'الموعد بعد {{count}} أيام، في {{deadline}}',
    inDays_many: 'الموعد بعد {{count}} يومًا، في {{deadline}}',
    inDays_other: 'الموعد بعد {{count}} يوم، في {{deadline}}',
    late: 'كان الموعد في {{deadline}}',
    unconfirmed: 'قد يكون الموعد في {{deadline}}. راجع التاريخ في المستند.',
  },
  notice: {
    title: 'لديك تذكيرات أخرى',
    body: 'افتح التطبيق مرة واحدة ليستمر وصولها.',
  },
  snoozed: 'سنذكّرك مجددًا في {{date}} الساعة {{time}}.',
  prompt: {
    title: 'لا تفوّت أي موعد',
    message: 'اسمح بالإشعارات لنذكّرك بالفواتير والتجديدات قبل موعدها. لن نرسل إليك أي شيء آخر.',
    preview: 'سيصلك في {{date}} الساعة {{time}}:',
    allow: 'تفعيل التذكيرات',
    dismiss: 'ليس الآن',
  },
  warnings: {
    permission: { title: 'الإشعارات متوقفة', message: 'لن يصلك تذكير بأي موعد.' },
    exactAlarms: {
      title: 'قد يتأخر هذا التذكير',
      message: 'قد يؤخّره أندرويد حتى ساعة ما لم تمنح إذن «المنبّهات والتذكيرات».',
    },
    hibernation: {
      title: 'موعد هذا التذكير بعد أشهر',
      message:
        'يوقف أندرويد تذكيرات التطبيقات غير المستخدمة. عطّل خيار «إيقاف نشاط التطبيق مؤقتًا عند عدم استخدامه».',
    },
  },
  settings: {
    section: 'التذكيرات',
    on: 'مفعّل',
    off: 'متوقف',
    notifications: {
      title: 'الإشعارات',
      granted: 'يصلك تذكير قبل كل موعد.',
      requestable: 'اضغط للسماح بها.',
      denied: 'اضغط لتفعيلها من إعدادات النظام.',
    },
    exactAlarms: {
      title: 'التوقيت الدقيق',
      on: 'تصل التذكيرات في وقتها تمامًا.',
      off: 'قد تتأخر التذكيرات ساعة. اضغط لمنح إذن «المنبّهات والتذكيرات».',
    },
    hibernation: {
      title: 'التذكيرات البعيدة',
      on: 'تصلك حتى لو لم تفتح التطبيق لأشهر.',
      off: 'يوقفها أندرويد بعد أشهر من عدم الاستخدام. اضغط ثم عطّل خيار «إيقاف نشاط التطبيق مؤقتًا عند عدم استخدامه».',
    },
  },
};
