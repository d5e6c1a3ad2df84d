import { z } from 'zod';

import { cleanTypedText } from './clean-typed-text';
import { deriveId } from './derive-id';
import { MAX_TITLE_LENGTH } from './document';
import { type Language, mapLanguages } from './language';
import type { Locale } from './settings';
import { REPEAT_INTERVALS_MONTHS, type RepeatRule, type Task } from './task';
import { getLocalDueDate, type TaskDeadline } from './task-state';
import { CALENDARS, type TimeOfDay, toTimestamp, toZonedTime, type ZonedTime } from './time';
import { editText, getText, type Trilingual } from './trilingual';

export const MAX_NOTE_LENGTH = 2000;

/** The messages of `taskInputSchema` for what a user can type. */
export const TASK_INPUT_ERRORS = ['title_required', 'title_too_long', 'note_too_long'] as const;

const offsetSchema = z.int().nonnegative();

/** The rules of the Task editor and of `saveTask`. */
export const taskInputSchema = z.object({
  title: z
    .string()
    .trim()
    .regex(/[^\s\p{Cf}]/u, 'title_required')
    .max(MAX_TITLE_LENGTH, 'title_too_long'),
  note: z.string().trim().max(MAX_NOTE_LENGTH, 'note_too_long'),
  documentId: z.string().nullable(),
  date: z.iso.date().nullable(),
  /** Null for an all-day task. */
  time: z.object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) }).nullable(),
  remindOffsetMin: offsetSchema,
  earlyReminderOffsetsMin: z.array(offsetSchema),
  repeatIntervalMonths: z.literal(REPEAT_INTERVALS_MONTHS).nullable(),
  repeatCalendar: z.enum(CALENDARS),
});

export type TaskInput = z.infer<typeof taskInputSchema>;

function getLocalDueTime({ dueAt }: TaskDeadline, timeZone: string): TimeOfDay | null {
  if (dueAt === null) return null;
  const { hour, minute } = toZonedTime(dueAt, timeZone);
  return { hour, minute };
}

export function toTaskInput(task: Task, { language, calendar }: Locale, timeZone: string): TaskInput {
  return {
    title: getText(task.title, language),
    note: task.note ?? '',
    documentId: task.documentId,
    date: getLocalDueDate(task, timeZone),
    time: getLocalDueTime(task, timeZone),
    remindOffsetMin: task.remindOffsetMin,
    earlyReminderOffsetsMin: task.earlyReminderOffsetsMin,
    repeatIntervalMonths: task.repeatRule?.intervalMonths ?? null,
    repeatCalendar: task.repeatRule?.calendar ?? calendar,
  };
}

/** A suggested title is corrected in one language. A hand-made title is the same in all three. */
function applyTitle(task: Task, title: string, language: Language): Trilingual {
  if (title === getText(task.title, language)) return task.title;
  if (task.suggested) return editText(task.title, language, title);
  return { ...mapLanguages(() => title), userEdited: mapLanguages(() => true) };
}

function toDeadline({ date, time }: TaskInput, timeZone: string): TaskDeadline {
  if (date === null || time === null) return { dueDate: date, dueAt: null };
  return { dueDate: null, dueAt: toTimestamp(date, time, timeZone) };
}

/** A new date, interval or calendar starts a new series, so that its ids cannot collide with earlier occurrences. */
function applyRepeatRule(task: Task, input: TaskInput, now: ZonedTime): RepeatRule | null {
  const { date, repeatIntervalMonths: intervalMonths, repeatCalendar: calendar } = input;
  if (date === null || intervalMonths === null) return null;
  const isSameRule =
    task.repeatRule?.intervalMonths === intervalMonths && task.repeatRule.calendar === calendar;
  if (isSameRule && date === getLocalDueDate(task, now.timeZone)) return task.repeatRule;
  return { seriesId: deriveId(task.id, 'series', now.timestamp), intervalMonths, calendar, anchorDate: date };
}

/** Returns the distinct `offsetsMin`, the earliest reminder first. */
export function normalizeOffsets(offsetsMin: readonly number[]): number[] {
  return [...new Set(offsetsMin)].sort((left, right) => right - left);
}

/** Returns `task` as edited to `input` at `now`, with the app in `language`. */
export function applyTaskInput(task: Task, input: TaskInput, language: Language, now: ZonedTime): Task {
  const deadline = toDeadline(input, now.timeZone);
  const earlyReminderOffsetsMin = normalizeOffsets(input.earlyReminderOffsetsMin);
  const isDeadlineChanged = deadline.dueAt !== task.dueAt || deadline.dueDate !== task.dueDate;
  const areOffsetsChanged =
    input.remindOffsetMin !== task.remindOffsetMin ||
    earlyReminderOffsetsMin.join() !== normalizeOffsets(task.earlyReminderOffsetsMin).join();

  return {
    ...task,
    ...deadline,
    title: applyTitle(task, cleanTypedText(input.title), language),
    note: cleanTypedText(input.note) || null,
    documentId: input.documentId,
    deadlineEdited: task.deadlineEdited || input.date !== getLocalDueDate(task, now.timeZone),
    remindOffsetMin: input.remindOffsetMin,
    earlyReminderOffsetsMin,
    repeatRule: applyRepeatRule(task, input, now),
    ...((isDeadlineChanged || areOffsetsChanged) && { scheduleUpdatedAt: now.timestamp, snoozedUntil: null }),
    ...(input.documentId !== task.documentId && { suggested: false, sourceFieldId: null }),
  };
}
