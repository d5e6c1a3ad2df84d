/** Prints the analysis of each document as one line of JSON. */
import path from 'node:path';

import { type CaseAnalyzer, createCaseAnalyzer } from './evaluation/create-case-analyzer';
import { type DocumentCase, documentCaseSchema } from './evaluation/document-case';
import { readJsonLines } from './evaluation/read-json-lines';
import { getErrorMessage, reportError, runCommand } from './evaluation/run-command';

const USAGE = 'npm run -s analyze -- [--today YYYY-MM-DD] (page-1.jpg [page-2.jpg ...] | cases.jsonl [...])';
const CASE_FILE_NAME = /\.(?:jsonl|ndjson|json)$/i;

async function printAnalysis(analyzer: CaseAnalyzer, documentCase: DocumentCase, baseDirectory: string) {
  try {
    console.log(JSON.stringify(await analyzer.analyzeCase(documentCase, baseDirectory)));
  } catch (error) {
    reportError(`${documentCase.id}: ${getErrorMessage(error)}`);
  }
}

runCommand(USAGE, async ({ today, filePaths }) => {
  const caseFilePaths = filePaths.filter((filePath) => CASE_FILE_NAME.test(filePath));
  const images = filePaths.filter((filePath) => !CASE_FILE_NAME.test(filePath));
  if (caseFilePaths.length > 0 && images.length > 0) {
    throw new Error(`Expected either images or case files, got ${images[0]} and ${caseFilePaths[0]}`);
  }

  const analyzer = createCaseAnalyzer(today);
  if (images[0]) await printAnalysis(analyzer, { id: path.parse(images[0]).name, images }, process.cwd());
  for (const filePath of caseFilePaths) {
    const { rows, errors } = await readJsonLines(filePath, documentCaseSchema);
    errors.forEach(reportError);
    for (const documentCase of rows) await printAnalysis(analyzer, documentCase, path.dirname(filePath));
  }
  await analyzer.close();
});
