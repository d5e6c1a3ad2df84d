import { analyzePages } from '../../analysis/analyze-pages';
import type { AnalysisEngine } from '../../domain/document';
import type { DocumentAnalysis } from '../../domain/document-analysis';
import type { Services } from '../../services/services';

export async function analyzeWithBestEngine(
  _services: Services,
  ...[pages, options]: Parameters<typeof analyzePages>
): Promise<{ analysis: DocumentAnalysis; analysisEngine: AnalysisEngine }> {
  return { analysis: await analyzePages(pages, options), analysisEngine: 'standard' };
}
