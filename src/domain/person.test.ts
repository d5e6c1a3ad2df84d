import { isSamePerson } from './person';

it.each([
  ['case', 'SARA HADDAD', 'Sara Haddad'],
  ['spacing', 'عبد الله حداد', ' عبدالله  حداد'],
  ['hyphens', 'Omar Al-Haddad', 'Omar Al Haddad'],
  ['Arabic and Persian letter forms', 'علي كريمي', 'علی کریمی'],
  ['hamza', 'أحمد', 'احمد'],
])('ignores a difference in %s', (_label, leftName, rightName) => {
  expect(isSamePerson(leftName, rightName)).toBe(true);
});

it.each([
  ['a relative', 'Omar Haddad'],
  ['a partial name', 'Sara'],
  ['no name', null],
])('distinguishes Sara Haddad from %s', (_label, otherName) => {
  expect(isSamePerson('Sara Haddad', otherName)).toBe(false);
});
