import { getEntitlement } from '../../database/queries/entitlement';
import { getSettings } from '../../database/queries/settings';
import type { RedactedPage } from '../../domain/document-analysis';
import type { Analyzer } from '../../services/paid/analyzer';
import type { Services } from '../../services/services';
import { buildModelInput } from './build-model-input';
import { type ModelOutput, parseModelOutput } from './model-output';

const MODEL_TIMEOUT_MS = 20_000;

function analyzeWithTimeout(analyzer: Analyzer, text: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`analyzeText exceeded its timeout of ${MODEL_TIMEOUT_MS} ms`)),
      MODEL_TIMEOUT_MS,
    );
    void analyzer
      .analyzeText(text)
      .then(resolve, reject)
      .finally(() => clearTimeout(timeoutId));
  });
}

/** Returns null when the model may not run, cannot read `pages`, fails, times out or returns invalid output. */
export async function requestModelOutput(
  { database, analyzer, logger }: Services,
  pages: readonly RedactedPage[],
): Promise<ModelOutput | null> {
  if (!getEntitlement(database).pro || !getSettings(database).aiEnabled) return null;
  const text = buildModelInput(pages);
  if (text === null) return null;
  try {
    if ((await analyzer.getAvailability()) !== 'available') return null;
    return parseModelOutput(await analyzeWithTimeout(analyzer, text));
  } catch (error) {
    logger.logError('requestModelOutput', error);
    return null;
  }
}
