import { findKeyDateField, getDueDateStatus } from './key-date';

const buildField = (key, qualifier = null, dateValue = '2027-03-14') => ({ key, qualifier, dateValue });

describe('findKeyDateField', () => {
  it.each([
    ['bill', 'due_date'],
    ['letter', 'due_date'],
    ['insurance', 'expiry_date'],
  ])('prefers for a %s the %s', (category, expectedKey) => {
    const fields = ['issue_date', 'payment_date', 'expiry_date', 'due_date'].map((key) => buildField(key));

    expect(findKeyDateField(category, fields).key).toBe(expectedKey);
  });

  it("prefers the document's own expiry to a qualified one", () => {
    const fields = [buildField('expiry_date', 'insurance'), buildField('expiry_date')];

    expect(findKeyDateField('other', fields)).toBe(fields[1]);
  });

  it('returns null when no deadline has a value', () => {
    expect(
      findKeyDateField('passport', [buildField('birth_date'), buildField('expiry_date', null, null)]),
    ).toBeNull();
  });
});

describe('getDueDateStatus', () => {
  const buildOpenTask = (sourceFieldId) => ({ sourceFieldId, completedAt: null });
  const buildCompletedTask = (sourceFieldId) => ({ sourceFieldId, completedAt: 1 });

  it.each([
    ['untracked', 'no task', []],
    ['untracked', 'only the completed task of another date', [buildCompletedTask('other')]],
    ['open', 'its own task open and another completed', [buildOpenTask('due'), buildCompletedTask(null)]],
    [
      'completed',
      'its own task completed and another open',
      [buildCompletedTask('due'), buildOpenTask(null)],
    ],
    ['untracked', 'only a completed hand-made task', [buildCompletedTask(null)]],
  ])('returns %s with %s', (expectedStatus, _label, tasks) => {
    expect(getDueDateStatus('due', tasks)).toBe(expectedStatus);
  });
});
