import { toDateParts } from '../../src/domain/calendars';
import { toPersianDigits } from '../../src/domain/digits';
import { addDays, type IsoDate } from '../../src/domain/time';

export interface SampleDocument {
  /** Also the document's id in the sample library. */
  id: string;
  shape: 'sheet' | 'card';
  color: string;
  direction?: 'rtl';
  headings: string[];
  /** A label, its value, and the label's translation at the far side. */
  rows: [label: string, value: string, translatedLabel?: string][];
  footnotes?: string[];
}

const padNumber = (value: number) => String(value).padStart(2, '0');

/** Returns invented documents whose dates are relative to `today`, newest first. */
export function listSampleDocuments(today: IsoDate): SampleDocument[] {
  const printDate = (dayOffset: number) => addDays(today, dayOffset).split('-').reverse().join('/');
  const printSolarDate = (dayOffset: number) => {
    const { year, month, day } = toDateParts(addDays(today, dayOffset), 'solar_hijri');
    return toPersianDigits([year, month, day].map(padNumber).join('/'));
  };
  const currentYear = toDateParts(today, 'gregorian').year;

  return [
    {
      id: 'electricity-bill',
      shape: 'sheet',
      color: '#0B6B62',
      headings: ['Palm Coast Power Company', 'Electricity Bill', 'فاتورة الكهرباء'],
      rows: [
        ['Customer Name', 'Maryam Haddad', 'اسم العميل'],
        ['Account Number', '2041887305', 'رقم الحساب'],
        ['Bill Date', printDate(-11), 'تاريخ الفاتورة'],
        ['Consumption', '1,690 kWh', 'الاستهلاك'],
        ['Total Amount Due', 'AED 642.50', 'المبلغ المستحق'],
        ['Due Date', printDate(3), 'تاريخ الاستحقاق'],
      ],
      footnotes: ['Pay online or at any service centre.', 'PO Box 1200, Dubai, United Arab Emirates'],
    },
    {
      id: 'emirates-id',
      shape: 'card',
      color: '#2456A6',
      headings: ['United Arab Emirates', 'Resident Identity Card'],
      rows: [
        ['ID Number', '784-1990-1234567-6', 'رقم الهوية'],
        ['Name', 'Maryam Haddad', 'الاسم'],
        ['Date of Birth', '15/01/1990', 'تاريخ الميلاد'],
        ['Issuing Date', printDate(-666), 'تاريخ الإصدار'],
        ['Expiry Date', printDate(64), 'تاريخ الانتهاء'],
      ],
    },
    {
      // Nothing on this page shows its country, so its expiry date is ambiguous.
      id: 'car-insurance',
      shape: 'sheet',
      color: '#8A5200',
      headings: ['Harbour Insurance Company', 'Motor Insurance Policy'],
      rows: [
        ['Policy Number', 'MTR-26-004417'],
        ['Insured Name', 'Omar Haddad'],
        ['Cover', 'Comprehensive'],
        ['Total Premium', '1,890.00'],
        ['Expiry Date', `03/04/${currentYear + 1}`],
      ],
      footnotes: ['Keep this schedule in the insured vehicle.'],
    },
    {
      id: 'passport',
      shape: 'card',
      color: '#6741A8',
      headings: ['State of Kuwait', 'Passport'],
      rows: [
        ['Passport No', 'P04417820', 'رقم الجواز'],
        ['Name', 'Sara Haddad', 'الاسم'],
        ['Date of Birth', '22/06/2015', 'تاريخ الميلاد'],
        ['Date of Issue', printDate(-300), 'تاريخ الإصدار'],
        ['Date of Expiry', printDate(1525), 'تاريخ الانتهاء'],
      ],
    },
    {
      id: 'bank-card',
      shape: 'card',
      color: '#16211F',
      headings: ['Oasis Bank', 'Visa Debit Card'],
      rows: [
        ['Card Number', '4242 4242 4242 4242'],
        ['Valid Thru', printDate(-32).replace(/^\d\d\/(\d\d)\/\d\d/, '$1/')],
        ['Cardholder Name', 'Omar Haddad'],
      ],
    },
    {
      id: 'phone-bill',
      shape: 'sheet',
      color: '#B3261E',
      headings: ['Falcon Telecom LLC', 'Mobile Phone Bill'],
      rows: [
        ['Account Number', '7730015284'],
        ['Bill Date', printDate(-9)],
        ['Monthly Plan', 'AED 295.24'],
        ['VAT 5%', 'AED 14.76'],
        ['Total Amount Due', 'AED 310.00'],
        ['Due Date', printDate(6)],
      ],
      footnotes: ['Abu Dhabi, United Arab Emirates'],
    },
    {
      id: 'gas-bill',
      shape: 'sheet',
      color: '#2456A6',
      direction: 'rtl',
      headings: ['شرکت گاز استان نمونه', 'قبض گاز'],
      rows: [
        ['نام مشترک', 'رضا کریمی'],
        ['تاریخ صدور', printSolarDate(-4)],
        ['مبلغ قابل پرداخت', '۱,۲۵۰,۰۰۰ ریال'],
        ['مهلت پرداخت', printSolarDate(16)],
      ],
    },
    {
      id: 'driving-licence',
      shape: 'card',
      color: '#0B6B62',
      direction: 'rtl',
      headings: ['جمهوری اسلامی ایران', 'گواهینامه رانندگی'],
      rows: [
        ['نام و نام خانوادگی', 'رضا کریمی'],
        ['شماره گواهینامه', '۹۷۰۴۴۱۸۲۳۵'],
        ['تاریخ صدور', printSolarDate(-3200)],
        ['تاریخ انقضا', printSolarDate(452)],
      ],
    },
    {
      id: 'tenancy-contract',
      shape: 'sheet',
      color: '#6741A8',
      headings: ['Creekside Properties LLC', 'Tenancy Contract', 'عقد إيجار'],
      rows: [
        ['Contract No', 'TC-88214', 'رقم العقد'],
        ['Tenant Name', 'Omar Haddad', 'اسم المستأجر'],
        ['Start Date', printDate(-160), 'تاريخ البداية'],
        ['End Date', printDate(204), 'تاريخ الانتهاء'],
        ['Annual Rent', 'AED 84,000.00', 'الإيجار السنوي'],
      ],
      footnotes: ['The landlord and the tenant agree to the terms overleaf.', 'Dubai, United Arab Emirates'],
    },
    {
      id: 'school-letter',
      shape: 'sheet',
      color: '#2456A6',
      headings: ['Al Waha International School'],
      rows: [
        ['Date', printDate(-5)],
        ['Our Ref', 'ADM-2231'],
      ],
      footnotes: [
        'Dear Parents,',
        'Enrolment for the next school year is now open.',
        `Please reply by ${printDate(24)}.`,
        'Yours sincerely,',
        'Admissions Office, Dubai',
      ],
    },
    {
      id: 'receipt',
      shape: 'sheet',
      color: '#5A6663',
      headings: ['Marina Home Electronics LLC', 'Sales Receipt'],
      rows: [
        ['Receipt No', '0048213'],
        ['Date', printDate(-20)],
        ['Washing machine', '1,499.00'],
        ['Total Paid', 'AED 1,499.00'],
      ],
      footnotes: ['Thank you for shopping with us.'],
    },
  ];
}
