import { analyzeTable, extractField } from '../../../../test/analyze-table';

describe('holder', () => {
  it.each([
    ['two rows', 'کارت ملی\nنام | مینا\nنام خانوادگی | راد\nنام پدر | بهمن', 'مینا راد'],
    [
      'rows with translated labels',
      'Passport\nSurname / Nom\nREYES\nGiven names / Prénoms\nANA',
      'ANA REYES',
    ],
    ['numbered rows', 'Driving Licence\n1. REYES\n2. ANA\n4b. 18.01.2031', 'ANA REYES'],
    [
      'a wrapped line',
      'ID Card\nName: Salim Rashid Saeed Obaid\nAl Falasi',
      'Salim Rashid Saeed Obaid Al Falasi',
    ],
    ['a sentence', 'اجاره‌نامه\nمستأجر: خانم مینا راد فرزند بهمن', 'مینا راد'],
    ['a bank card', 'Oasis Bank\n4242 4242 4242 4242\nVALID THRU 02/30\nWorld Elite\nANA REYES', 'ANA REYES'],
  ])('is read from %s', async (_source, table, personName) => {
    expect(await analyzeTable(table)).toMatchObject({ personName });
  });

  it('has a second row for a second script', async () => {
    const field = await extractField(
      'ID Card\nName: Huda Nasser\nالاسم: هدى ناصر',
      'holder_name',
      'in_arabic',
    );

    expect(field).toMatchObject({
      label: { en: 'Name (Arabic)' },
      value: { en: 'هدى ناصر' },
      verbatim: true,
    });
  });
});

describe('issuer', () => {
  it.each([
    ['under the title', 'TAX INVOICE\nBlue Dune Cafe\n12 Marina Street', 'Blue Dune Cafe'],
    ['before a city and a title', 'Blue Dune Gas, Doha - Monthly Bill', 'Blue Dune Gas'],
    ['over two lines', 'BLUE DUNE GENERAL\nTRADING LLC\nReceipt', 'BLUE DUNE GENERAL TRADING LLC'],
    ['after a label', 'Invoice\nCustomer: Reef Hotels LLC\nSupplier: Blue Dune Gas', 'Blue Dune Gas'],
  ])('is read %s', async (_position, table, name) => {
    expect((await extractField(table, 'issuing_authority')).value.en).toBe(name);
  });
});

describe('free text', () => {
  it('translates a known place', async () => {
    const { value } = await extractField('Passport\nPlace of Issue: SHARJAH', 'issue_place');

    expect(value).toEqual({ en: 'Sharjah', ar: 'الشارقة', fa: 'شارجه' });
  });

  it('keeps other text and marks it as untranslated without flagging it', async () => {
    expect(await extractField('Dear Parent,\nSubject: Grade 4 trip', 'custom')).toMatchObject({
      value: { ar: 'Grade 4 trip' },
      untranslatedLanguages: ['ar', 'fa'],
      reviewReasons: [],
    });
  });
});
