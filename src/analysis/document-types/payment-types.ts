import type { DocumentType } from './document-type';
import { defineRenewalTask, EARLY_REMINDER_DAYS } from './renewal-task';

export const RECEIPT: DocumentType = {
  category: 'receipt',
  subtype: null,
  name: { en: 'Receipt', ar: 'إيصال', fa: 'رسید' },
  titles: `
    {payment|sales|cash|official|tax|bill payment|rent|} receipt, receipt voucher, simplified tax invoice
    cash {bill|sale|sales|memo|invoice|inv}, payment confirmation, guest check, proof of payment, {sale|sales} slip
    {إيصال|وصل} {دفع|استلام|سداد|شراء|سداد فاتورة|دفع فاتورة|}, سند {قبض|استلام}, قسيمة شراء, فاتورة {ضريبية مبسطة|مبسطة|نقدية}
    رسید {پرداخت|خرید|فروشگاه|مشتری|تراکنش|پرداخت قبض|دریافت وجه|}, فیش {واریزی|فروش}
    {عملیات|تراکنش|پرداخت} موفق`,
  cues: `
    cash, change {due|}, cashier, tendered, rounding, come again, for shopping, your {visit|purchase}, pos, terminal, counter
    goods sold, {approval|auth} code, customer copy, amount paid, paid {by|on}, served by, salesperson, received {from|with thanks}
    dine in, take away, pax, waiter, refundable, returnable, gst summary, thank you, payment {method|mode}
    نقدا, الباقي, الكاشير, أمين الصندوق, لزيارتكم, لتسوقكم, رقم {الإيصال|العملية}, طريقة الدفع, المبلغ المدفوع, استلمنا من
    صندوقدار, {عملیات|تراکنش|خرید|پرداخت} موفق, شماره {پیگیری|پایانه}, پذیرنده, از خرید شما, کارتخوان, پرداخت شد`,
  namedAfter: 'issuer',
  fields: [
    { key: 'issuing_authority', roles: ['seller'] },
    {
      key: 'amount',
      roles: [
        'amount_due',
        'grand_total',
        'total_with_tax',
        'total',
        'paid',
        'amount',
        'subtotal',
        'balance',
      ],
      isRequired: true,
    },
    { key: 'payment_date', roles: ['payment', 'issue', 'date'], isRequired: true },
    { key: 'reference', roles: ['invoice_number', 'receipt_number', 'reference', 'account_number'] },
  ],
  tasks: [],
};

export const BANK_CARD: DocumentType = {
  category: 'bank_card',
  subtype: null,
  name: { en: 'Bank card', ar: 'بطاقة بنكية', fa: 'کارت بانکی' },
  cues: `
    {valid|good} thru, month year, cvv, cvc, visa, mastercard, american express, unionpay, mada, debit, prepaid
    platinum, titanium, bank, member since, {authorized|authorised} signature, credit card
    بنك, مصرف, بطاقة {ائتمان|ائتمانية|خصم|الصراف}
    بانک, کارت {بانکی|نقدی|هدیه|اعتباری}, شتاب`,
  namedAfter: 'issuer',
  fields: [
    { key: 'card_number', roles: [] },
    { key: 'holder_name', roles: ['name'] },
    { key: 'expiry_date', roles: ['expiry', 'end', 'range_end', 'until'], isRequired: true },
    { key: 'issuing_authority', roles: ['authority'] },
  ],
  tasks: [
    defineRenewalTask(
      { en: 'bank card', ar: 'البطاقة البنكية', fa: 'کارت بانکی' },
      EARLY_REMINDER_DAYS.standard,
    ),
  ],
};
