import type { Task } from '../src/domain/task';
import { type TaskInput, toTaskInput } from '../src/domain/task-input';
import { createFormValues } from '../src/use-cases/documents/form/create-form-values';
import type { DocumentFormValues } from '../src/use-cases/documents/form/document-form-schema';
import { updateDocument } from '../src/use-cases/documents/update-document';
import { getDocumentContents } from '../src/use-cases/processing/get-document-contents';
import { getLocale } from '../src/use-cases/settings/get-locale';
import { saveTask } from '../src/use-cases/tasks/save-task';
import type { TestServices } from './create-test-services';

/** Saves `changes` as the Task editor does. */
export function submitTaskForm(services: TestServices, task: Task, changes: Partial<TaskInput>): void {
  const input = toTaskInput(task, getLocale(services), services.clock.getNow().timeZone);
  saveTask(services, task.id, { ...input, ...changes });
}

/** Saves the result of `edit` as Edit document does. */
export function submitDocumentForm(
  services: TestServices,
  documentId: string,
  edit: (form: DocumentFormValues) => Partial<DocumentFormValues>,
): void {
  const form = createFormValues(getDocumentContents(services.database, documentId), getLocale(services));
  updateDocument(services, documentId, form, { ...form, ...edit(form) });
}
