/** The labels of names and other text by role, as phrase lists (see `expandPhrases`). */
export const TEXT_LABELS = {
  name: `
    {full|holder|holder s|cardholder|driver|driver s|bearer s|} name, name {of holder|of bearer|in full}, cardholder, {licence|license|} holder, bearer
    الاسم {الكامل|بالكامل|الثلاثي|الرباعي|}, {اسم|} {حامل|صاحب} {البطاقة|الرخصة|الجواز|الهوية}, اسم السائق
    {نام|} و نام خانوادگی, نام و شهرت, نام {کامل|دارنده|راننده|متقاضی}, {مشخصات|} دارنده`,
  given_name: `{given|first} {name|names|name s}, {forename|forenames}, الاسم الأول, نام`,
  surname: `surname, {last|family} name, اسم العائلة, اللقب, نام خانوادگی, شهرت`,
  customer: `
    {customer|client|consumer|subscriber|account holder|buyer|payer} {name|}, account name
    {bill|billed|invoice|invoiced|sold|issued} to, received from
    {اسم|} {العميل|المشترك|المستهلك|المتعامل|الزبون|المشتري|صاحب الحساب|صاحب الاشتراك}, اسم المستفيد, استلمنا من
    {نام|} {مشترک|مشتری|خریدار|صاحب حساب|صاحب اشتراک|صاحب امتیاز|مصرف کننده|پرداخت کننده}, مشترک {محترم|گرامی}`,
  insured: `
    {insured|policyholder|member|participant|insured person|insured s} name, {the|named|life|} insured, policyholder, participant
    name of {the|} {insured|assured|policyholder}, insured {person|party}, {the|} assured, policy owner, proposer
    {covered|principal} {person|member}
    {اسم|} {المؤمن له|المؤمن عليه|حامل الوثيقة|صاحب الوثيقة|المتعاقد}, اسم العضو
    {نام|} {بیمه گذار|بیمه گزار|بیمه شده|بیمه شونده} {محترم|}, دارنده بیمه نامه`,
  tenant: `
    {tenant|lessee|occupant|renter|employee|tenant s} {name|}, second party, name of {the|} tenant
    {اسم|} {المستأجر|الموظف|العامل}, الطرف الثاني
    نام مستأجر, طرف دوم`,
  owner: `
    {owner|landlord|lessor|owner s|landlord s} {name|}, first party
    {اسم|} {المالك|المؤجر}, الطرف الأول
    نام {مالک|موجر}, طرف اول`,
  employer: `{employer|sponsor} {name|}, صاحب العمل, جهة العمل, {اسم|} الكفيل, کارفرما`,
  trade_name: `{trade|business|company} name, licensee, الاسم التجاري, اسم {الشركة|المنشأة}, نام {تجاری|شرکت}`,
  payee: `pay to {the order of|}, payee, beneficiary, ادفعوا {لأمر|بموجب هذا الشيك لأمر}, المستفيد, در وجه`,
  authority: `
    {issuing|licensing|} authority, issued by, issuer
    {جهة|سلطة} {الإصدار|الترخيص}, الجهة المصدرة
    {مرجع|سازمان} {صدور|صادر کننده}, صادر کننده`,
  seller: `
    {supplier|vendor|seller|merchant|biller|insurer|service provider} {name|}, {billed|sold|underwritten} by, bill from
    {اسم|} {المورد|البائع|التاجر|المفوتر|مقدم الخدمة|مزود الخدمة}, المؤمن
    {نام|} {فروشنده|پذیرنده|بیمه گر}`,
  place: `
    place of issue, {issuing|issue} place, issued {at|in}
    {مكان|محل} الإصدار
    محل صدور`,
  subject: `subject, re, sub, regarding, الموضوع, بشأن, بخصوص`,
  other_text: `
    {father|mother|spouse|father s|mother s|bank|branch|building|broker|agent|item|product|plan|cashier|user} name
    nationality, sex, gender, occupation, profession, address, place of birth, signature, {holder s|customer} signature
    blood {group|type}, email, description, currency, {payment|} terms, {ship|deliver} to, class, type, cashier
    customer {service|care|copy|type}, insured {vehicle|drivers|address}
    اسم {الأب|الأم|البنك|الفرع|المبنى|الوسيط}, الجنسية, الجنس, المهنة, العنوان, {مكان|محل} الميلاد, التوقيع
    فصيلة الدم, الديانة, البيان, العملة, خدمة العملاء
    نام {پدر|مادر|بانک|شعبه|کالا}, تابعیت, جنسیت, شغل, نشانی, آدرس, محل تولد, امضا, گروه خونی, فرزند`,
};
