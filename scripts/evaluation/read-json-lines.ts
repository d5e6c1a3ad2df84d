import { readFile } from 'node:fs/promises';

import type { z } from 'zod';

import { getErrorMessage } from './run-command';

interface JsonLines<Row> {
  rows: Row[];
  /** One message for each line that is no valid row, or one for a file that cannot be read or is empty. */
  errors: string[];
}

function parseRow<Row>(line: string, schema: z.ZodType<Row>): Row {
  const result = schema.safeParse(JSON.parse(line));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error([issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}

/** Reads one row from each non-blank line of `filePath`. An invalid line does not affect the others. */
export async function readJsonLines<Row>(filePath: string, schema: z.ZodType<Row>): Promise<JsonLines<Row>> {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  } catch (error) {
    return { rows: [], errors: [`${filePath}: ${getErrorMessage(error)}`] };
  }
  if (text.trim() === '') return { rows: [], errors: [`${filePath}: the file is empty`] };

  const result: JsonLines<Row> = { rows: [], errors: [] };
  text.split('\n').forEach((line, index) => {
    try {
      if (line.trim() !== '') result.rows.push(parseRow(line, schema));
    } catch (error) {
      result.errors.push(`${filePath}:${index + 1}: ${getErrorMessage(error)}`);
    }
  });
  return result;
}
