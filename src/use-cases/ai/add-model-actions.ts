import { findField, hasNothingToPay } from '../../analysis/document-facts';
import { MAX_SUGGESTED_TASK_COUNT } from '../../analysis/suggest-tasks';
import type { DocumentAnalysis, SuggestedTask } from '../../domain/document-analysis';
import { mapLanguages } from '../../domain/language';
import { getTranslator } from '../../i18n/translator';
import { type ModelOutput, statesDateOrNumber } from './model-output';

type ModelAction = ModelOutput['actions'][number];

/** The action of the standard tasks that say only "Follow up". */
const GENERIC_ACTION = 'respond';

function createTask({ fields }: DocumentAnalysis, { title, deadlineKey }: ModelAction): SuggestedTask {
  const dateField = deadlineKey === 'none' ? undefined : findField(fields, deadlineKey);
  return {
    action: `ai_${dateField?.key ?? 'undated'}`,
    title: {
      ...mapLanguages((language) => getTranslator(language)('upgrade.ai.genericTaskTitle')),
      en: title,
    },
    dueDate: dateField?.dateValue ?? null,
    earlyReminderOffsetsMin: [],
    sourceField: dateField ? { key: dateField.key, qualifier: null } : null,
  };
}

function mergeTask(tasks: SuggestedTask[], modelTask: SuggestedTask): SuggestedTask[] {
  // An undated action beside other tasks usually repeats one of them.
  if (!modelTask.sourceField) return tasks.length === 0 ? [modelTask] : tasks;
  const sameDeadlineTask = tasks.find((task) => task.sourceField?.key === modelTask.sourceField?.key);
  if (!sameDeadlineTask) return [...tasks, modelTask].slice(0, MAX_SUGGESTED_TASK_COUNT);
  if (sameDeadlineTask.action !== GENERIC_ACTION) return tasks;
  const title = { ...sameDeadlineTask.title, en: modelTask.title.en };
  return tasks.map((task) => (task === sameDeadlineTask ? { ...task, title } : task));
}

/** Adds a task for each deadline that has none, and names a generic task. No standard task is removed or moved. */
export function addModelActions(
  analysis: DocumentAnalysis,
  actions: readonly ModelAction[],
): DocumentAnalysis {
  if (analysis.category === 'receipt' || hasNothingToPay(analysis.fields)) return analysis;
  const modelTasks = actions
    .filter(({ title }) => !statesDateOrNumber(title))
    .map((action) => createTask(analysis, action));
  return { ...analysis, tasks: modelTasks.reduce(mergeTask, analysis.tasks) };
}
