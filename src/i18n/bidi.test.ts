import { isolateGroupedNumbers } from './bidi';

describe('isolateGroupedNumbers', () => {
  it.each(['784-1990-1234567-1', '•••• 4242', '4242 4242 4242 4242', 'MTR-26-004417', '۰۰۱-۲۳۴۵۶۷-۹'])(
    'isolates %s after Arabic text',
    (number) => {
      expect(isolateGroupedNumbers(`الرقم ${number}`)).toBe(`الرقم \u2066${number}\u2069`);
    },
  );

  it('isolates a Latin name from the date that follows it', () => {
    expect(isolateGroupedNumbers('Omar Haddad، 31 ديسمبر')).toBe('\u2066Omar Haddad\u2069، 31 ديسمبر');
  });

  it.each(['14 مارس 2027', '642.50 د.إ', 'Due 12 Jan'])('leaves "%s" unchanged', (text) => {
    expect(isolateGroupedNumbers(text)).toBe(text);
  });
});
