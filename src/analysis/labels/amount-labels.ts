/** The labels of amounts by role, as phrase lists (see `expandPhrases`). */
export const AMOUNT_LABELS = {
  amount_due: `
    {total|net|nett|} {invoice amount|bill amount|amount|amt|balance} {now|} {due|payable|to pay|to be paid|outstanding|owed|owing}
    {total|net} {due|payable|to pay|to be paid|outstanding|payment due|dues} {amount|balance|}
    {due|payable|outstanding} {amount|balance}, please pay, pay this amount, you {owe|need to pay}, to pay, sum due
    {new|closing|statement|total} balance
    {إجمالي|مجموع|صافي|} {المبلغ|المبالغ|الرصيد|القيمة} {المستحق|المستحقة|المطلوب|المطلوبة} {للدفع|للسداد|دفعه|سداده|}
    {الإجمالي|المجموع|الصافي|المبلغ الإجمالي} {المستحق|المطلوب|للدفع}, {إجمالي|مجموع|جملة} {المستحق|المستحقات|المديونية}
    {إجمالي المبلغ|المبلغ|الإجمالي} {المراد سداده|الواجب دفعه|الواجب سداده|واجب السداد|واجب الدفع}, {المطلوب|المستحق} {دفعه|سداده|للدفع|للسداد}
    {مبلغ|جمع|مبلغ کل|جمع کل|مانده|خالص|} قابل پرداخت, {جمع|کل|جمع کل} بدهی, بدهی کل`,
  grand_total: `
    {grand|net|nett|final|rounded|invoice|bill|g} total {amount|}, total {amount|amt|} {rounded|after rounding|after adj|after adjustment}
    {total|} {invoice|bill} {amount|value}, total {bill|invoice}, after rounding, final amount
    {الإجمالي|المجموع|المبلغ} {الكلي|النهائي|العام}, {إجمالي|قيمة|مبلغ|مجموع|صافي|إجمالي قيمة|إجمالي مبلغ} الفاتورة
    {جمع|مبلغ} {کل|نهایی} {فاکتور|}, {جمع|مبلغ} {فاکتور|قبض|صورتحساب}, {مبلغ|مانده} بدهی`,
  total_with_tax: `
    total {sales|amount|amt|} {incl|inc|including|inclusive|inclusive of|incl of|with|after} {vat|gst|tax|}
    {amount|amt} {incl|inc|including|inclusive of} {vat|gst|tax}, total {vat|gst|tax} {incl|inclusive}, gross total
    {الإجمالي|المجموع|المبلغ|المبلغ الإجمالي|إجمالي المبلغ} {شامل|شاملا|مع|بعد} {الضريبة|ضريبة القيمة المضافة}
    {جمع|مبلغ|جمع کل} با {احتساب|} مالیات`,
  total: `
    total {amount|amt|price|sales|sale|charges|fee|fees|cost|value|}, {net|nett} {amount|amt|sale}, ttl
    الإجمالي, المجموع, الصافي, المبلغ {الإجمالي|الصافي}, {إجمالي|صافي|مجموع|جملة} {المبلغ|الرسوم|المطالبة}, الإجمالي بعد الخصم
    جمع, {جمع|کل} مبلغ, مبلغ خالص, {مبلغ|جمع|خالص} پرداختی`,
  amount: `
    amount, amt, {sum|fee|fine|payment} of, {cheque|check|fine} amount
    المبلغ, بمبلغ, {مبلغ|مبلغا} وقدره, {مبلغ|قيمة} {الشيك|المخالفة|الغرامة}
    به مبلغ, مبلغ {چک|جریمه|قسط}`,
  balance: `payable, outstanding, {current|account|} balance, bal, المستحق, المطلوب, المستحقات, الرصيد {الحالي|}, بدهی, مانده`,
  credit: `credit balance, {amount|balance|account} in credit, {رصيد|مبلغ} {دائن|لصالحكم|لصالحك}, {مبلغ|مانده} بستانکاری`,
  paid: `
    {total|} {amount|amt|} {paid|received}, {paid|received|payment|purchase|sale|transaction} amount, {total|} payment, advance {paid|payment|}
    visa, master, mastercard, amex, mada, knet, {credit|debit} card, card
    {إجمالي|} {المبلغ|} {المدفوع|المستلم|المسدد}, مبلغ {الشراء|العملية}, مدى, فيزا
    مبلغ {پرداخت شده|دریافتی|تراکنش|خرید|واریزی}, پرداختی, کارتخوان`,
  tendered: `paid cash, المدفوع نقدا, cash {tendered|received|paid|payment|}, {amount|} {tendered|tender}, نقدا, نقدي, كاش, نقد, دریافتی`,
  change: `{cash|} change {due|amt|amount|}, الباقي, المتبقي, المبلغ المتبقي, باقیمانده, باقی مانده`,
  subtotal: `
    sub total, {total|} {sales|amount|amt|} {excl|excluding|exclusive|exclusive of|before|without|ex} {vat|gst|tax}
    {total|} taxable {amount|amt|value|}, total {excl|excluding|exclusive|gross}, gross amount
    {المجموع|الإجمالي} {الفرعي|الجزئي}, {المجموع|الإجمالي|المبلغ} {قبل|بدون|غير شامل} {الضريبة|الخصم}
    {الإجمالي|المبلغ} الخاضع للضريبة
    جمع جزء, {جمع|مبلغ} {قبل از|بدون} {مالیات|تخفیف}`,
  tax: `
    {total|} {vat|gst|tax|sales tax} {amount|amt|total|payable|}, total includes, {included|incl} in total
    {إجمالي|مجموع|مبلغ|قيمة|} {الضريبة|ضريبة القيمة المضافة}
    {جمع|مبلغ|} مالیات {بر ارزش افزوده|و عوارض|}, عوارض`,
  rounding: `{rounding|round} {adj|adjustment|off|amount|}, التقريب, کسر هزار ریال`,
  current_charges: `
    {total|} {current|new|monthly|this month s|current month|current month s} {charges|bill amount|bill total|bill|amount|total}
    {إجمالي|} {رسوم|فاتورة|مستحقات} {الشهر الحالي|هذا الشهر|الفترة الحالية}, {إجمالي|} الرسوم {الحالية|الشهرية}, المبلغ الحالي
    {قيمة|مبلغ|} الفاتورة الحالية
    {مبلغ|صورتحساب|هزینه|جمع} {دوره|این دوره|دوره جاری}`,
  minimum_payment: `
    {minimum|min} {amount|payment|} due, {minimum|min} payment
    الحد الأدنى {للدفع|للسداد|المستحق|للمبلغ المستحق|للدفعة المستحقة}
    حداقل {مبلغ|} {قابل|} پرداخت`,
  total_premium: `
    {total|gross|final} {annual|insurance|policy|} {premium|contribution} {payable|due|amount|}
    premium {payable|due|incl vat|including vat}
    {إجمالي|مجموع} {القسط|قسط التأمين|الاشتراك|الأقساط}, {القسط|الاشتراك} {الإجمالي|الكلي|المستحق|شامل الضريبة}
    {جمع|کل|جمع کل|مبلغ کل} حق بیمه, حق بیمه {کل|قابل پرداخت|نهایی|پرداختی}`,
  premium: `
    {annual|insurance|policy|} premium {amount|}, {takaful|} contribution, {cost|costs|price} of {insurance|cover}, amount charged
    {قيمة|مبلغ|} {القسط|قسط التأمين}, القسط {التأميني|السنوي}, {مبلغ|قيمة} الاشتراك
    {تكلفة|سعر} {الوثيقة|التأمين}, قيمة الوثيقة
    {مبلغ|} حق بیمه, {هزینه|بهای} {بیمه|بیمه نامه}, مبلغ بیمه نامه`,
  rent: `
    {annual|yearly|total} {rent|rental} {amount|value|}, annual amount, {rent|rental|lease} {amount|value}
    {قيمة|} {الإيجار|الأجرة} {السنوي|السنوية}, {قيمة|بدل|مبلغ|إجمالي} الإيجار, القيمة الإيجارية
    {مبلغ|} {اجاره بها|اجاره بهای|مال الاجاره} {ماهانه|ماهیانه|}, مبلغ اجاره, اجاره سالانه`,
  monthly_rent: `{monthly|} rent, monthly {fee|payment}, الإيجار الشهري, الأجرة الشهرية, اجاره {ماهانه|ماهیانه}`,
  contract_value: `
    {total|} {contract|agreement} {amount|value|price|sum}
    {إجمالي|} {قيمة|مبلغ} العقد
    {مبلغ|ارزش} {کل|} قرارداد`,
  deposit: `
    {security|} deposit {amount|}
    {مبلغ|قيمة} {التأمين|الضمان}, الوديعة, العربون
    {مبلغ|} {ودیعه|رهن|قرض الحسنه|پیش پرداخت}`,
  other_amount: `
    {previous|prev|last|opening|past|previous month|last month s} {balance|bill|bill balance|amount|bill amount|amount due|balance due|due|dues}
    {balance|} {brought|carried} forward, balance b f, b f {amount|balance}, arrears, overdue amount, payments {received|}, received payments, adjustments
    {total|card|} {discount|disc|savings|saving|qty|quantity|item|items|pcs|points|units|consumption|usage} {amount|}
    {credit|annual|cash|cover} limit, available {credit|balance}, {total|} sum {insured|assured}, excess, deductible
    {insured|vehicle|declared} value, {basic|net|base} premium, unit price, service charge, late {payment|} fee
    {الرصيد|المبلغ|المستحق} {السابق|المرحل}, مستحقات سابقة, {مبلغ|} الفاتورة السابقة, المتأخرات, {إجمالي|} {المدفوعات|الدفعات|الخصم|الكمية|الاستهلاك}
    الحد الائتماني, {مبلغ|} التحمل, قيمة {المركبة|الاستهلاك}, القيمة التأمينية, سعر الوحدة, القسط {الأساسي|الصافي}
    {مبلغ|} {بدهی|مانده} {قبلی|پیشین|گذشته|از قبل}, بدهکاری, {جمع|مبلغ|} تخفیف, {سقف|} تعهدات {مالی|بدنی|جانی|}
    سرمایه بیمه, فرانشیز, {مبلغ|قیمت} واحد, حق بیمه {پایه|خالص}, موجودی, آبونمان`,
};
