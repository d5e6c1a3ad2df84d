import { z } from 'zod';

const lineSchema = z.object({
  text: z.string(),
  confidence: z.number().min(0).max(1),
  boundingBox: z.object({
    x: z.number(),
    y: z.number(),
    width: z.number().min(0),
    height: z.number().min(0),
  }),
  hasUnverifiedDigits: z.boolean().optional(),
});

/** By field key. A list accepts any member. */
const expectedValuesSchema = z.record(z.string(), z.union([z.string(), z.array(z.string())]));

const expectationSchema = z
  .object({
    category: z.string(),
    status: z.string(),
    sensitive: z.boolean(),
    fields: expectedValuesSchema,
    correctOrFlaggedFields: expectedValuesSchema,
    taskDates: z.array(z.string()),
    flaggedKeys: z.array(z.string()),
    unflaggedKeys: z.array(z.string()),
    absentKeys: z.array(z.string()),
    redactedValues: z.array(z.string()),
  })
  .partial();

const inputSchema = z.object({
  id: z.string(),
  pages: z.array(z.object({ lines: z.array(lineSchema) })).optional(),
  images: z.array(z.string()).optional(),
});

export const documentCaseSchema = inputSchema.refine(
  ({ pages, images }) => (pages === undefined) !== (images === undefined),
  'A case must have either pages or images',
);
export const labelledCaseSchema = documentCaseSchema.safeExtend({ expected: expectationSchema });

export type DocumentCase = z.infer<typeof documentCaseSchema>;
export type LabelledCase = z.infer<typeof labelledCaseSchema>;
