import { buildText } from '../../test/insert-records';
import { nameDocument } from './name-document';

it('names the issuer when the document has no person', () => {
  expect(nameDocument(buildText('Letter · Al Waha School'), null, 'en')).toEqual({
    kind: 'Letter',
    owner: 'Al Waha School',
  });
});

it('isolates a Latin name in Arabic text', () => {
  expect(nameDocument(buildText('جواز سفر'), 'Maryam', 'ar').owner).toBe('\u2068Maryam\u2069');
});
