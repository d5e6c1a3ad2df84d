import { CATALOGS } from './catalogs';
import { getTranslator } from './translator';

function listMessages(catalog, prefix) {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}.${key}`, value]] : listMessages(value, `${prefix}.${key}`),
  );
}

/** Returns `key placeholder` for each placeholder but `count`, which a singular or dual form may spell out. */
function listPlaceholders(language) {
  const placeholders = Object.entries(CATALOGS)
    .flatMap(([name, catalog]) => listMessages(catalog[language], name))
    .flatMap(([key, message]) =>
      (message.match(/{{(?!count}})\w+}}/g) ?? []).map(
        (placeholder) => `${key.replace(/_(zero|one|two|few|many|other)$/, '')} ${placeholder}`,
      ),
    );
  return [...new Set(placeholders)].sort();
}

describe('getTranslator', () => {
  it.each([
    [1, 'صفحة واحدة'],
    [2, 'صفحتان'],
    [3, '3 صفحات'],
    [11, '11 صفحة'],
  ])('selects the Arabic plural form for %i', (count, expected) => {
    expect(getTranslator('ar')('common.pageCount', { count })).toBe(expected);
  });

  it('writes a count in Persian digits', () => {
    expect(getTranslator('fa')('common.pageCount', { count: 12 })).toBe('۱۲ صفحه');
  });

  it.each(['ar', 'fa'])('has the English placeholders in every %s message', (language) => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders('en'));
  });
});
