/** Prints the accuracy metrics and the misses of each file of labelled cases or date vectors. */
import path from 'node:path';

import type { IsoDate } from '../src/domain/time';
import { type CaseAnalyzer, createCaseAnalyzer } from './evaluation/create-case-analyzer';
import { labelledCaseSchema } from './evaluation/document-case';
import { formatReport, type Score } from './evaluation/format-report';
import { readJsonLines } from './evaluation/read-json-lines';
import { getErrorMessage, reportError, runCommand } from './evaluation/run-command';
import { scoreCase } from './evaluation/score-case';
import { scoreVector, vectorSchema } from './evaluation/score-vector';

const USAGE = 'npm run -s evaluate -- [--today YYYY-MM-DD] cases.jsonl [...]';

async function scoreFile(filePath: string, analyzer: CaseAnalyzer, today: IsoDate): Promise<Score[]> {
  const vectors = await readJsonLines(filePath, vectorSchema);
  if (vectors.rows.length > 0) {
    vectors.errors.forEach(reportError);
    return vectors.rows.map((vector) => scoreVector(vector, today));
  }

  const { rows, errors } = await readJsonLines(filePath, labelledCaseSchema);
  errors.forEach(reportError);
  const baseDirectory = path.dirname(filePath);
  const scores: Score[] = [];
  for (const labelledCase of rows) {
    const output = await analyzer.analyzeCase(labelledCase, baseDirectory).catch((error) => {
      reportError(`${labelledCase.id}: ${getErrorMessage(error)}`);
      // A case that fails counts as a document without text, so that it lowers the metrics.
      return analyzer.analyzeCase({ id: labelledCase.id, pages: [] }, baseDirectory);
    });
    scores.push(scoreCase(labelledCase, output));
  }
  return scores;
}

runCommand(USAGE, async ({ today, filePaths }) => {
  const analyzer = createCaseAnalyzer(today);
  for (const filePath of filePaths) {
    const scores = await scoreFile(filePath, analyzer, today);
    if (scores.length > 0) console.log(formatReport(filePath, scores));
  }
  await analyzer.close();
});
