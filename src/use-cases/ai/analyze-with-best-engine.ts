import { type AnalysisOptions, analyzePages } from '../../analysis/analyze-pages';
import type { AnalysisEngine, Category } from '../../domain/document';
import type { DocumentAnalysis } from '../../domain/document-analysis';
import type { RecognizedPage } from '../../domain/recognized-line';
import type { Services } from '../../services/services';
import { addModelActions } from './add-model-actions';
import { addModelDates } from './add-model-dates';
import { statesDateOrNumber } from './model-output';
import { requestModelOutput } from './request-model-output';

/** Extracts the fields again as `category` when standard analysis could not classify the document. */
async function applyModelCategory(
  standardAnalysis: DocumentAnalysis,
  category: Category,
  pages: readonly RecognizedPage[],
  options: AnalysisOptions,
): Promise<DocumentAnalysis> {
  if (category === 'other' || !standardAnalysis.reviewReasons.includes('unknown_category'))
    return standardAnalysis;
  const analysis = await analyzePages(pages, { ...options, category, onStageStart: undefined });
  // A wrong category, such as `receipt`, must not cost the user a reminder.
  const losesDeadline = standardAnalysis.tasks.some(
    ({ dueDate }) => !analysis.tasks.some((task) => task.dueDate === dueDate),
  );
  if (losesDeadline) return standardAnalysis;
  return { ...analysis, sensitive: analysis.sensitive || standardAnalysis.sensitive };
}

/** The model writes English only, so the other languages keep the template alone. */
function addModelSummary(analysis: DocumentAnalysis, sentence: string): DocumentAnalysis {
  if (sentence === '' || statesDateOrNumber(sentence)) return analysis;
  return { ...analysis, summary: { ...analysis.summary, en: `${analysis.summary.en} ${sentence}` } };
}

/** Runs standard analysis, then lets the on-device model fill its gaps where the plan, setting and device allow. */
export async function analyzeWithBestEngine(
  services: Services,
  pages: readonly RecognizedPage[],
  options: AnalysisOptions,
): Promise<{ analysis: DocumentAnalysis; analysisEngine: AnalysisEngine }> {
  const standardAnalysis = await analyzePages(pages, options);
  const output = await requestModelOutput(services, standardAnalysis.pages);
  if (!output) return { analysis: standardAnalysis, analysisEngine: 'standard' };

  let analysis = await applyModelCategory(standardAnalysis, output.category, pages, options);
  analysis = addModelDates(analysis, output.dates, options.today);
  analysis = addModelActions(analysis, output.actions);
  analysis = addModelSummary(analysis, output.summary);
  return { analysis, analysisEngine: 'ai' };
}
