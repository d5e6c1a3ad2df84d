import type { SuggestedTask } from '../domain/document-analysis';
import { type IsoDate, MINUTES_PER_DAY } from '../domain/time';
import { type DocumentFacts, type FieldFacts, findField, hasNothingToPay } from './document-facts';
import type { TaskRule } from './document-types/document-type';
import { getDocumentType } from './document-types/document-types';

export const MAX_SUGGESTED_TASK_COUNT = 2;

function meetsCondition(rule: TaskRule, fields: readonly FieldFacts[], today: IsoDate): boolean {
  const date = findField(fields, rule.dateKey, rule.dateQualifier)?.dateValue ?? null;
  switch (rule.condition) {
    case 'dated':
      return date !== null;
    case 'upcoming':
      return date !== null && date >= today;
    case 'payable':
      return !hasNothingToPay(fields);
  }
}

function createTask(rule: TaskRule, fields: readonly FieldFacts[]): SuggestedTask {
  const dateField = findField(fields, rule.dateKey, rule.dateQualifier);
  return {
    action: rule.action,
    title: rule.title,
    dueDate: dateField?.dateValue ?? null,
    earlyReminderOffsetsMin: (rule.earlyReminderDays ?? []).map((dayCount) => dayCount * MINUTES_PER_DAY),
    sourceField: dateField ? { key: dateField.key, qualifier: dateField.qualifier } : null,
  };
}

/** Returns at most two tasks for the deadlines in `fields`, the most important first. */
export function suggestTasks({ category, subtype, fields }: DocumentFacts, today: IsoDate): SuggestedTask[] {
  return getDocumentType(category, subtype)
    .tasks.filter((rule) => meetsCondition(rule, fields, today))
    .slice(0, MAX_SUGGESTED_TASK_COUNT)
    .map((rule) => createTask(rule, fields));
}
