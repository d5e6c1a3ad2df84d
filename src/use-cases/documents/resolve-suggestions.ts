import { findField } from '../../analysis/document-facts';
import { deriveSuggestedTaskId } from '../../domain/derive-record-ids';
import type { SuggestedTask } from '../../domain/document-analysis';
import type { ExtractedField } from '../../domain/extracted-field';
import { DEFAULT_REMIND_OFFSET_MIN } from '../../domain/task';
import { normalizeOffsets } from '../../domain/task-input';
import { countDaysBetween, type IsoDate, MINUTES_PER_DAY } from '../../domain/time';
import type { DocumentState } from './document-state';

export interface Suggestion extends SuggestedTask {
  taskId: string;
  sourceFieldId: string | null;
}

/** Returns the offset of a reminder before each earlier reading of an unconfirmed date, which may be the right one. */
function listAlternativeOffsets({ dateValue, alternativeDates }: ExtractedField, today: IsoDate): number[] {
  if (dateValue === null) return [];
  return alternativeDates
    .filter(({ date }) => date > today && date < dateValue)
    .map(({ date }) => countDaysBetween(date, dateValue) * MINUTES_PER_DAY + DEFAULT_REMIND_OFFSET_MIN);
}

/** Completes `suggestedTasks` with what depends on the stored document and its rows. */
export function resolveSuggestions(
  { document, fields }: DocumentState,
  suggestedTasks: SuggestedTask[],
  today: IsoDate,
): Suggestion[] {
  return suggestedTasks.map((suggestedTask) => {
    const { action, sourceField, earlyReminderOffsetsMin } = suggestedTask;
    const field = sourceField && findField(fields, sourceField.key, sourceField.qualifier);
    const alternativeOffsets = field ? listAlternativeOffsets(field, today) : [];
    return {
      ...suggestedTask,
      taskId: deriveSuggestedTaskId(document.id, action),
      sourceFieldId: field?.id ?? null,
      earlyReminderOffsetsMin: normalizeOffsets([...earlyReminderOffsetsMin, ...alternativeOffsets]),
    };
  });
}
