import { analyzeTable, extractField } from '../../../../test/analyze-table';

describe('calendar and order', () => {
  it.each([
    ['Solar Hijri on an Iranian licence', 'گواهینامه رانندگی\nتاریخ انقضا: 1405/01/01', '2026-03-21'],
    ['Solar Hijri in Persian read as Arabic', 'كارت ملى\nنام: مينا\nيايان اعتبار: ١٤٠٧/٠٦/٠١', '2028-08-22'],
    ['Umm al-Qura on a Saudi card', 'الهوية الوطنية\nالرياض\nتاريخ الانتهاء: ١٤٤٩/٠١/٠١', '2027-06-06'],
    [
      'the other name of the fourth lunar month',
      'هوية مقيم\nتاريخ الانتهاء: 1 ربيع الثاني 1449',
      '2027-09-02',
    ],
    ['the day first in the Gulf', 'State of Qatar\nID Card\nExpiry: 05/06/2028', '2028-06-05'],
    ['the month first in the US', 'Driver License\nDenver, CO 80202\nExp 05/06/2028', '2028-05-06'],
    ['the order that a legend states', 'ID Card\nExpires (MM/DD/YYYY) 05/06/2028', '2028-05-06'],
    ['the order that another date proves', 'ID Card\nIssued 05/26/2023\nExpires 05/06/2028', '2028-05-06'],
  ])('reads %s', async (_convention, table, dateValue) => {
    expect(await extractField(table, 'expiry_date')).toMatchObject({ dateValue, reviewReasons: [] });
  });

  it('flags an ambiguous date of unknown origin and offers the other order', async () => {
    expect(await extractField('ID Card\nExpires 05/06/2028', 'expiry_date')).toMatchObject({
      dateValue: '2028-06-05',
      reviewReasons: ['ambiguous_date_order'],
      alternativeDates: [{ date: '2028-05-06', calendar: 'gregorian' }],
    });
  });

  it('prefers the Gregorian form of a date printed in two calendars', async () => {
    const table = 'هوية مقيم\nتاريخ الانتهاء: 1449/01/01 هـ الموافق 07/06/2027';

    expect(await extractField(table, 'expiry_date')).toMatchObject({
      dateValue: '2027-06-07',
      reviewReasons: [],
    });
  });
});

describe('deadlines in text', () => {
  it.each([
    ['English', 'Dear Parent,\nPlease return the form no later than Monday, 15 February 2027.'],
    ['Arabic', 'تحية طيبة\nنرجو موافاتنا بالرد في موعد أقصاه 15 فبراير 2027'],
    ['labelled Arabic', 'تحية طيبة\nالموعد النهائي للتقديم: 15/02/2027'],
    ['Persian', 'با سلام\nپیرو نامه مورخ ۱۴۰۵/۰۹/۰۱ لازم است مدارک را تا تاریخ ۱۴۰۵/۱۱/۲۶ ارسال نمایید'],
    ['wrapped', 'Dear Parent,\nPlease return the form by 15\nFebruary 2027 to the office.'],
  ])('reads the deadline of a %s sentence', async (_kind, table) => {
    expect(await extractField(table, 'due_date')).toMatchObject({
      dateValue: '2027-02-15',
      reviewReasons: [],
    });
  });

  it.each([
    ['one line', 'Period of Insurance: 20/11/2026 - 19/11/2027'],
    ['table cells', 'From | 20/11/2026 | To | 19/11/2027'],
    ['reversed order', 'مدة التأمين 19/11/2027 - 20/11/2026'],
    ['two lines', 'In force from 20 November 2026 until midnight on\n19 November 2027'],
  ])('takes the end of a period in %s as the expiry', async (_layout, rows) => {
    const field = await extractField(`Insurance Policy\n${rows}`, 'expiry_date');

    expect(field).toMatchObject({ dateValue: '2027-11-19', reviewReasons: [] });
  });

  it('reads a label that the tables lack by its keyword', async () => {
    const field = await extractField(
      'Gas Bill\nBill Date | 04/01/2027\nRemittance Cut-off | 28/01/2027',
      'due_date',
    );

    expect(field).toMatchObject({ dateValue: '2027-01-28', reviewReasons: [] });
  });

  it.each([
    [
      'an earlier bill',
      'Gas Bill\nYour previous bill was due on 24/12/2026\nNew due date | 24/01/2027',
      'due_date',
    ],
    [
      "the tenant's ID",
      'Lease Agreement\nCPR Expiry: 15/05/2029\nTerm: 25/01/2026 to 24/01/2027',
      'expiry_date',
    ],
  ])('prefers its own deadline to that of %s', async (_subject, table, key) => {
    expect((await extractField(table, key)).dateValue).toBe('2027-01-24');
  });

  it('proposes the next of several instalments', async () => {
    const field = await extractField('Invoice\nDue Date\n15/09/2026\n15/01/2027\n15/04/2027', 'due_date');

    expect(field).toMatchObject({ dateValue: '2027-01-15', reviewReasons: ['conflicting_values'] });
  });

  it.each([
    ['the passport expiry on an ID card', 'ID Card\nPassport Expiry: 17/06/2032', 'expiry_date'],
    [
      'the previous payment on a bill',
      'Gas Bill\nBill Date 04/01/2027\nLast Payment Date 20/12/2026',
      'due_date',
    ],
    [
      'the end of an event in a letter',
      'Dear Resident,\nThe gym is closed from 20/01/2027 to 25/01/2027',
      'due_date',
    ],
  ])('does not take %s for a deadline', async (_date, table, key) => {
    expect(await extractField(table, key)).toBeUndefined();
  });
});

describe('terms', () => {
  it.each([
    [
      'an expiry in Solar Hijri years',
      'گواهینامه رانندگی\nتاریخ صدور | ۱۳۹۸/۰۵/۲۰\nمدت اعتبار | ۱۰ سال',
      'expiry_date',
      '2029-08-10',
    ],
    ['a due date from payment terms', 'Invoice\nDate: 20/12/2026\nTerms: Net 30', 'due_date', '2027-01-19'],
    [
      'a notice deadline',
      'Tenancy Contract\nEnd Date: 31/08/2027\nThe tenant gives 60 days notice',
      'due_date',
      '2027-07-02',
    ],
  ])('calculates and flags %s', async (_date, table, key, dateValue) => {
    expect(await extractField(table, key)).toMatchObject({ dateValue, reviewReasons: ['derived_expiry'] });
  });

  it('calculates nothing from the date of first issue', async () => {
    const table = 'Driving Licence\nFirst Issue: 20/05/2004\nValidity: 5 years';

    expect(await extractField(table, 'expiry_date')).toBeUndefined();
  });
});

describe('review', () => {
  it.each([
    ['expiry_before_issue', 'ID Card\nIssue Date 20/05/2026\nExpiry Date 19/05/2023', 'expiry_date'],
    ['conflicting_values', 'ID Card\nExpiry Date 19/05/2028\nExpiry Date 19/05/2029', 'expiry_date'],
    ['missing_label', 'ID Card\n19/05/2028', 'expiry_date'],
    ['implausible_date', 'Gas Bill\nBill Date 04/01/2027\nDue Date 25/01/2021', 'due_date'],
  ])('flags %s', async (reason, table, key) => {
    expect((await extractField(table, key)).reviewReasons).toEqual([reason]);
  });

  it.each([
    ['a digit of the day', '4/03/2029'],
    ['the end of the year', '14/03/20'],
    ['the day', '03/2029'],
  ])('flags an expiry date that has lost %s', async (_part, date) => {
    const field = await extractField(`ID Card\nDate of Birth 25/01/1990\nExpiry Date ${date}`, 'expiry_date');

    expect(field.reviewReasons).toContain('unverified_digits');
  });

  it.each([
    ['an ID card', 'بطاقة هوية\nتاريخ الانتهاء: ١47/03/٢٢'],
    ['a letter', 'Dear Customer,\nPlease reply by 2S/O1/2027.'],
  ])('asks for review of %s whose deadline is garbled', async (_kind, table) => {
    expect(await analyzeTable(table)).toMatchObject({
      status: 'needs_review',
      reviewReasons: ['missing_date'],
    });
  });
});
