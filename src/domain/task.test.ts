import { deriveId } from './derive-id';
import { isRenewalTask } from './task';

it.each([
  ['a suggested renewal', deriveId('passport', 'task', 'renew'), true],
  ['a suggested payment', deriveId('passport', 'task', 'pay'), false],
  ['a renewal moved from another document', deriveId('visa', 'task', 'renew'), false],
])('identifies whether %s ends with a new document', (_label, id, expected) => {
  expect(isRenewalTask({ id, documentId: 'passport' })).toBe(expected);
});
