import type { Category } from '../domain/document';
import type { DocumentAnalysis, ProcessingStage } from '../domain/document-analysis';
import type { Language } from '../domain/language';
import type { RecognizedPage } from '../domain/recognized-line';
import type { IsoDate } from '../domain/time';
import { isSensitiveCategory } from './assess-document';
import { createCardFields, createField } from './create-fields';
import { describeDocument } from './describe-document';
import { findField } from './document-facts';
import { classifyDocument } from './document-types/classify-document';
import { extractValues } from './extraction/extract-values';
import { findReviewReasons } from './find-review-reasons';
import { hasSensitiveContent } from './has-sensitive-content';
import { findMaskedCardNumbers } from './redaction/masked-card-numbers';
import { redactPages } from './redaction/redact-pages';
import { suggestTasks } from './suggest-tasks';

export interface AnalysisOptions {
  today: IsoDate;
  /** The user's choice or the AI's suggestion. Only a valid MRZ overrides it. */
  category?: Category;
  /** The languages that the recognition engine lacks. */
  unsupportedLanguages?: readonly Language[];
  /** Awaited before each stage. Throwing cancels the analysis. */
  onStageStart?: (stage: ProcessingStage) => Promise<void>;
}

/**
 * Analyzes the recognized `pages` of one document. The result holds a full card number only in its
 * `card_number` fields. Analyzing the result's redacted pages gives the same result, without those fields.
 */
export async function analyzePages(
  pages: readonly RecognizedPage[],
  options: AnalysisOptions,
): Promise<DocumentAnalysis> {
  await options.onStageStart?.('classify');
  const { document, cardNumbers } = redactPages(pages, options.today);
  const type = classifyDocument(document, options.category);
  const { category, subtype } = type;

  await options.onStageStart?.('extract');
  const values = extractValues(document, type);

  await options.onStageStart?.('translate');
  const cardFields = createCardFields(cardNumbers, category);
  const otherFields = values.map((value) => createField(value, category, document.origin));
  const fields = category === 'bank_card' ? [...cardFields, ...otherFields] : [...otherFields, ...cardFields];
  // The description uses the masked numbers, which a later analysis of the redacted pages also finds.
  const maskedCardFields = createCardFields(findMaskedCardNumbers(document.lines), category);
  const facts = { category, subtype, fields: [...otherFields, ...maskedCardFields] };
  const description = describeDocument(facts);

  await options.onStageStart?.('suggest_tasks');
  const reviewReasons = findReviewReasons(facts, document, options);
  const isUnreadable =
    reviewReasons.includes('no_text') || (reviewReasons.includes('unknown_category') && fields.length === 0);
  const needsReview = reviewReasons.length > 0 || fields.some((field) => field.reviewReasons.length > 0);
  return {
    category,
    subtype,
    ...description,
    sensitive: isSensitiveCategory(category) || hasSensitiveContent(document) || isUnreadable,
    personName: findField(fields, 'holder_name')?.value.en ?? null,
    status: needsReview ? 'needs_review' : 'ready',
    reviewReasons,
    fields,
    tasks: suggestTasks(facts, options.today),
    pages: document.pages.map(({ lines }) => ({ lines, rawText: lines.map((line) => line.text).join('\n') })),
  };
}
