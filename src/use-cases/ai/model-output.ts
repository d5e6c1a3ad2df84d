import { z } from 'zod';

import { CATEGORIES, MAX_TITLE_LENGTH } from '../../domain/document';

const MAX_SUMMARY_LENGTH = 400;

/** Mirrors modules/document-analyzer/ios/GeneratedAnalysis.swift. */
const modelOutputSchema = z.object({
  category: z.enum(CATEGORIES),
  summary: z.string().trim().max(MAX_SUMMARY_LENGTH),
  dates: z.array(
    z.object({
      printedText: z.string(),
      key: z.enum(['issue_date', 'expiry_date', 'due_date', 'payment_date']),
    }),
  ),
  actions: z
    .array(
      z.object({
        title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
        deadlineKey: z.enum(['expiry_date', 'due_date', 'none']),
      }),
    )
    .max(2),
});

export type ModelOutput = z.infer<typeof modelOutputSchema>;

/** Throws when `json` is not valid JSON or does not match the schema. */
export function parseModelOutput(json: string): ModelOutput {
  return modelOutputSchema.parse(JSON.parse(json));
}

/** Case-sensitive, so that the verbs "may" and "march" do not match. */
const NUMBER_OR_DATE_WORD =
  /\p{Nd}|\b(?:January|February|March|April|May|June|July|August|September|October|November|December|(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day|today|tomorrow|next (?:week|month|year))\b/u;

/** Prose cannot be checked against the page and does not follow a correction, so it may state no date or number. */
export function statesDateOrNumber(prose: string): boolean {
  return NUMBER_OR_DATE_WORD.test(prose);
}
