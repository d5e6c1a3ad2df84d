import type { DocumentType } from './document-type';

export const LETTER: DocumentType = {
  category: 'letter',
  subtype: null,
  name: { en: 'Letter', ar: 'رسالة', fa: 'نامه' },
  titles: `
    dear, to whom it may concern, circular
    تحية {طيبة|عطرة|وتقدير} {وبعد|}, السلام عليكم, إلى من يهمه الأمر, تعميم, خطاب, بعد التحية, نهديكم أطيب {التحيات|تحياتنا}
    با سلام {و احترام|}, سلام علیکم, با درود, {با|ضمن} عرض {سلام|ادب}, احتراما, اطلاعیه, ابلاغیه, اخطاریه`,
  cues: `
    dear, subject, sincerely, faithfully, regards, we {are writing|write|would like|wish}, inform you, this letter, kindly, notice
    الموضوع, المحترم, المحترمة, السيد, السيدة, عزيزي, وتفضلوا, فائق {الاحترام|التقدير}, نفيدكم, نحيطكم, نود, نرجو, التحية
    إشعار, إخطار, السادة, الكرام, الفاضل, الفاضلة, حضرة, سعادة, وتقبلوا, تحياتنا, نذكركم, نأمل, شاكرين, الرسالة
    بخصوص, الرجاء, يتعين, الكريم, أعزاءنا, ودمتم
    جناب, سرکار, خواهشمند است, با {تشکر|احترام|سپاس}, به {استحضار|اطلاع}, پیوست, فرمایید, بدینوسیله, محترم
    گرامی, مقتضی است, نمایید, بازگشت به, پیرو, لطفا, تجدید احترام, سلام, ارجمند, ارادتمند, با آرزوی`,
  namedAfter: 'issuer',
  fields: [
    { key: 'issuing_authority', roles: ['authority'] },
    { key: 'custom', qualifier: 'subject', roles: ['subject'] },
    {
      key: 'due_date',
      roles: ['due', 'before', 'renewal', 'notice', 'last_payment', 'until', 'appointment'],
    },
    {
      key: 'expiry_date',
      roles: [
        'expiry',
        'contract_end',
        'insurance_expiry',
        'licence_expiry',
        'residence_expiry',
        'passport_expiry',
      ],
    },
    { key: 'issue_date', roles: ['issue', 'date'] },
    { key: 'amount', roles: ['amount_due', 'grand_total', 'total', 'amount'] },
    { key: 'reference', roles: ['reference', 'number', 'account_number'] },
    { key: 'holder_name', roles: ['name', 'customer'] },
  ],
  tasks: [
    {
      action: 'respond',
      title: { en: 'Follow up on letter', ar: 'متابعة الرسالة', fa: 'پیگیری نامه' },
      dateKey: 'due_date',
      condition: 'dated',
    },
    {
      action: 'renew',
      title: { en: 'Renew before expiry', ar: 'التجديد قبل الانتهاء', fa: 'تمدید پیش از انقضا' },
      dateKey: 'expiry_date',
      condition: 'upcoming',
    },
  ],
};
