/** The labels of dates by role, as phrase lists (see `expandPhrases`). */
export const DATE_LABELS = {
  birth: `
    date of birth, birth date, d o b, born on, born
    تاريخ {الميلاد|الولادة}, الميلاد, ت الميلاد, المواليد
    تاریخ تولد, تولد, متولد, زادروز, تاریخ ولادت, ت تولد`,
  issue: `
    {issue|issuing|issuance|issued|iss} date, date {of issue|of issuance|issued}, issued {on|}, iss, d o i
    {bill|billing|invoice|inv|statement|document|letter|notice} {issue|} date, date of {bill|invoice|statement}
    {billed|invoiced|generated|prepared} on, {contract|agreement|signing|registration|reg} date, signed on
    تاريخ {الإصدار|التحرير|الفاتورة|الفوترة|الكشف|كشف الحساب|الخطاب|الإشعار|العقد|التسجيل|الترخيص|التوقيع|المنح}
    تاريخ {إصدار|صدور} {الفاتورة|الوثيقة|البطاقة|الرخصة|الهوية|الكشف|الإقامة}, تاريخ {إبرام|توقيع} العقد
    {صدرت|صدر|حرر|حررت} {في|بتاريخ}, الإصدار, ت الإصدار
    تاریخ {صدور|تنظیم|قبض|صورتحساب|فاکتور|نامه|قرارداد|عقد قرارداد|ثبت}, صدور, ت صدور
    تاریخ صدور {قبض|صورتحساب|فاکتور|کارت|گواهینامه|بیمه نامه|گذرنامه}`,
  first_issue: `
    {date of|} {first|1st|original} {issue|issued} {date|}
    {تاريخ|} {أول إصدار|الإصدار الأول}
    {تاریخ|} {اولین صدور|صدور اولیه}`,
  start: `
    {policy|contract|lease|tenancy|cover|} {start|starting|commencement|inception|effective} date
    {valid|effective|with effect} from, date of {commencement|inception}, {starts|commences|commencing} on
    {policy|contract|lease|tenancy|cover|coverage|risk|term} {start|starts|begins}, move in date, inception, from date
    تاريخ {البدء|البداية|الابتداء|السريان|النفاذ}, {سارية|ساري|صالحة|اعتبارا|تبدأ|يبدأ} من, {تبدأ|يبدأ} في
    {تاريخ|} {بداية|بدء|سريان} {العقد|التأمين|الوثيقة|التغطية|الإيجار|مدة الإيجار|السريان}
    تاریخ {شروع|آغاز}, {تاریخ|} {شروع|آغاز} {قرارداد|بیمه|بیمه نامه|اعتبار|اجاره|پوشش}`,
  expiry: `
    {card|id|document|} {expiry|expiration} {date|}, {exp|expire|expiring|validity} date, exp, d o e
    date of {expiry|expiration}, {expires|expire|expiring|expired} on, expires, {expires|exp} end, validity, thru, month year
    {valid|good} {until|till|thru|through|to|up to}, {end of validity|validity end} {date|}, valid, {must|} enter {by|before}
    تاريخ {الانتهاء|الصلاحية|النفاد}, الانتهاء, الصلاحية, صلاحية البطاقة, ت الانتهاء, {العودة|الدخول} قبل
    {تاريخ|} {انتهاء|نهاية} {الصلاحية|البطاقة|الهوية|السريان|صلاحية البطاقة}
    {صالح|صالحة|ساري|سارية|سارية المفعول|ساري المفعول} {حتى|لغاية|إلى} {تاريخ|}
    {تنتهي|ينتهي} {الصلاحية|صلاحيتها|صلاحيته|} {في|بتاريخ}
    {تاریخ|} {پایان|اتمام|خاتمه|انقضای} اعتبار {کارت|}, تاریخ {انقضا|انقضاء|اعتبار|انقضای کارت}, انقضا, انقضاء
    {معتبر|اعتبار|اعتبار کارت} {تا|لغایت} {تاریخ|پایان|}, مهلت اعتبار`,
  end: `
    {end|ending|termination|maturity} date, {end|ends|ending|terminates} on, ends, to date
    تاريخ النهاية, ينتهي, تنتهي
    تاریخ {پایان|خاتمه|اتمام}`,
  contract_end: `
    {contract|lease|tenancy|agreement|warranty|membership|subscription} {end|ends|expiry|expires|expiration} {date|on|}
    end of {contract|lease|tenancy|term}, term ends, move out date, vacate by
    {تاريخ|} {نهاية|انتهاء} {العقد|الإيجار|مدة الإيجار|عقد الإيجار|المدة|الضمان|الاشتراك|العضوية}
    ينتهي {العقد|الضمان|الاشتراك} {في|بتاريخ}, تاريخ الإخلاء, انقضاء {المدة|العقد}
    تاریخ تخلیه, {تاریخ|} {پایان|خاتمه|اتمام|انقضای} {قرارداد|اجاره|گارانتی|ضمانت|اشتراک}`,
  renewal: `
    {next|} renewal {date|due|due date|due on}, renew {by|before}, renews on
    {تاريخ|موعد} التجديد {القادم|}
    {موعد|مهلت|سررسید} تمدید`,
  insurance_expiry: `
    {ins|insurance|policy|cover|coverage|risk} {exp|expiry|expiration|expires|end|ends} {date|on|}
    {insurance|policy} valid {until|till|to}, {insured|covered} {until|till}
    {تاريخ|} {انتهاء|نهاية} {التأمين|الوثيقة|التغطية|البوليصة}, {ينتهي التأمين|تنتهي الوثيقة|تنتهي التغطية} {في|بتاريخ}
    {تاریخ|} {پایان|انقضای|انقضاء|اتمام|خاتمه|سررسید} {بیمه|بیمه نامه|پوشش}`,
  passport_expiry: `
    {passport|pp|travel document} {exp|expiry|expiration|validity|expires} {date|on|}
    {تاريخ|} {انتهاء|صلاحية|انتهاء صلاحية} {الجواز|جواز السفر}
    {تاریخ|} {انقضای|اعتبار} گذرنامه`,
  licence_expiry: `
    {licence|license|lic|registration|reg} {exp|expiry|expiration|validity|expires|valid until|valid to} {date|on|}
    {تاريخ|} {انتهاء|نهاية|صلاحية|انتهاء صلاحية} {الرخصة|الترخيص|التسجيل|الاستمارة|الملكية}
    {تاریخ|} {انقضای|اعتبار|پایان اعتبار} {گواهینامه|پروانه}`,
  residence_expiry: `
    {residence|residency|visa|iqama|permit} {exp|expiry|expiration|validity|expires|valid until|valid to} {date|on|}
    {تاريخ|} {انتهاء|صلاحية|انتهاء صلاحية} {الإقامة|التأشيرة}
    {تاریخ|} {انقضای|اعتبار|پایان} {اقامت|روادید|ویزا}`,
  due: `
    {payment|bill|invoice|} due {date|by|on|before|on or before}, date due, {payment|} {is|} due, {payment|} deadline
    {please|} {pay|payable|settle|to be paid|be paid|be settled} {by|before|on or before|until|no later than} {date|}
    {last|final|latest} {date|day} {of payment|for payment|for settlement|to pay|}, {final|latest} {payment|pay} {date|day}
    payable on, grace period ends, {applications|registration|enrolment} {close|closes} {on|}
    {reply|respond|response|submit|return|rsvp} {by|before}, cheque date, {reach us|be received} {by|before}
    {autopay|auto pay|direct debit} {date|on|is scheduled for|scheduled for}
    {تاريخ|موعد} {الاستحقاق|استحقاق الدفع|استحقاق السداد|استحقاق الفاتورة}, الاستحقاق, تاريخ الشيك
    {آخر|أقصى} {موعد|تاريخ|يوم|أجل|مهلة} {للسداد|للدفع|للأداء|للتسديد|للرد|للتقديم|للتسجيل|لسداد الفاتورة|}
    {الموعد|التاريخ} {النهائي|الأخير|الأقصى} {للسداد|للدفع|}, {مهلة|موعد|أجل|نهاية مهلة|تاريخ وجوب} {السداد|الدفع}, نهاية فترة السماح
    {يرجى|الرجاء|يجب|} {الدفع|السداد|التسديد|ادفع|سدد|تدفع|تسدد|يسدد} قبل {تاريخ|}, موعد أقصاه
    {المهلة تنتهي|تنتهي المهلة} {في|بتاريخ|}
    {تستحق|يستحق|مستحق|مستحقة} {الدفع|السداد|} {في|بتاريخ|قبل}
    {آخرین|} {مهلت|موعد|فرصت} {پرداخت|ارسال|ثبت نام|پاسخ|مراجعه|تسویه|واریز|اقدام} {قبض|}, {آخرین|} مهلت, آخرین فرصت, تاریخ چک
    {تاریخ|} سررسید {پرداخت|قسط|}, {قابل|} پرداخت تا {تاریخ|}, آخرین {تاریخ|روز} پرداخت, حداکثر تا {تاریخ|}`,
  /** Either the deadline or the date of the previous payment; the issue date tells which. */
  last_payment: `last payment {date|day}`,
  notice: `
    notice {deadline|by|due}, give notice {by|before}, last {date|day} {for|to give} notice
    آخر موعد {للإشعار|للإخطار}
    مهلت اعلام {فسخ|تخلیه|عدم تمدید}`,
  payment: `
    {payment|receipt|transaction|trans|txn|purchase|sale|sales|paid} date, {paid|purchased|received} on
    date {paid|of payment|of purchase|of transaction}
    تاريخ {الدفع|السداد|الإيصال|العملية|المعاملة|الشراء|البيع|السند|التحويل}
    {تاریخ|زمان} {پرداخت|تراکنش|خرید|واریز|رسید|فروش}`,
  appointment: `
    {appointment|hearing|interview|visit|exam|meeting} {date|on|is on}, scheduled {for|on}, your appointment
    تاريخ {الموعد|الجلسة|المقابلة|الزيارة|الحضور}, موعدكم, موعد {الجلسة|المقابلة|الحضور}, الحضور {يوم|بتاريخ|في}
    {تاریخ|زمان|وقت} {مراجعه|جلسه|حضور|نوبت|مصاحبه}`,
  period: `
    period of {insurance|cover|coverage|validity|lease|tenancy|contract}, cover effective dates, valid for, duration, term
    {insurance|policy|cover|coverage|contract|lease|tenancy|rental|validity|warranty} {period|term|duration|dates}
    {مدة|فترة} {التأمين|التغطية|الوثيقة|العقد|الإيجار|الصلاحية|السريان|الضمان}, {صالحة|} لمدة
    {مدت|دوره} {اعتبار|بیمه|بیمه نامه|اعتبار بیمه نامه|قرارداد|اجاره|پوشش|گارانتی|ضمانت}, اعتبار, مدت زمان اعتبار, {معتبر|} به مدت, مدت`,
  date: `
    date, dated, date {and|} time, dt
    التاريخ, بتاريخ, التاريخ والوقت, التاريخ {الميلادي|الهجري}
    مورخ, تاریخ و {ساعت|زمان}`,
  other_date: `
    {next|previous|last|current|prev|} {meter|} {reading|read} date, {next|previous|last} {reading|bill date|due date|bill due}
    payments {received|made} {by|before|until|up to|after}
    {disconnection|suspension|delivery|order|supply|print|printing|posting|ship|service|activation|entry} date
    {bill|billing|statement|invoice|service|consumption|usage|supply} {period|cycle|month}, printed {on|at}
    date of {supply|delivery|entry|disconnection}, {member|customer} since, {points|offer|voucher} {expiry|expire|expires|valid} {date|on|until|till|}
    تاريخ {القراءة|الفصل|القطع|قطع الخدمة|فصل الخدمة|التوريد|التسليم|الطباعة|الطلب|الدخول|آخر دفعة|آخر سداد}
    {تاريخ|} {القراءة|الفاتورة} {القادمة|التالية}, تاريخ {القراءة|الفاتورة} {السابقة|الحالية}
    {فترة|دورة|مدة} {الفاتورة|الفوترة|الاستهلاك|الكشف|الخدمة}
    {تاریخ|} قرائت {بعدی|قبلی|فعلی|پیشین|کنونی|آینده|}, تاریخ {قطع|چاپ|تحویل|سفارش|آخرین پرداخت}
    دوره {مصرف|صورتحساب|قبض|کارکرد}`,
};

/** Words that give a role to the date directly after them, whatever its label. */
export const DATE_PREPOSITIONS = {
  from: `from, من {تاريخ|يوم|}, از {تاریخ|روز|مورخ|}`,
  until: `to, until, till, through, up to, {إلى|حتى|وحتى|لغاية|ولغاية} {تاريخ|يوم|}, {تا|لغایت} {تاریخ|روز|مورخ|}`,
  before: `
    by, before, ahead of, {no|not} later than, prior to, latest by
    {قبل|بحلول|أقصاه|غايته|لا يتجاوز|لا يتعدى} {تاريخ|يوم|}
    {قبل|پیش} از {تاریخ|}`,
};
