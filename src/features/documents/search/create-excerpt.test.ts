import { parseSearchTerms } from '../../../domain/search-key';
import { createExcerpt } from './create-excerpt';

const ROW = { en: 'Account: 4417', ar: 'الحساب: 4417', fa: 'اشتراک: 4417' };

/** Returns the excerpt with each matching word in brackets. */
function formatExcerpt(passage, searchText, language = 'en') {
  return createExcerpt(passage, parseSearchTerms(searchText), language)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join(' ');
}

it('marks whole words in their printed form', () => {
  expect(formatExcerpt('رقم العدّاد ٤٤١٧', 'عداد 44')).toBe('رقم [العدّاد] [٤٤١٧]');
});

it('marks every group of a number and keeps the groups in printed order', () => {
  expect(formatExcerpt('رقم 784 1990', '7841990')).toBe('رقم [\u2066784] [1990\u2069]');
});

it('starts shortly before a late match', () => {
  expect(formatExcerpt('Please settle the amount before the due date', 'date')).toBe(
    '… amount before the due [date]',
  );
});

it('shows a row in the app language', () => {
  expect(formatExcerpt(ROW, '4417', 'ar')).toBe('الحساب: [4417]');
});

it('shows a row in another language when only that one matches', () => {
  expect(formatExcerpt(ROW, 'account', 'ar')).toBe('[Account:] 4417');
});
