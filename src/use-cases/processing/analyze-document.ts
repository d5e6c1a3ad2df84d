import type { DocumentContents } from '../../database/queries/document-contents';
import type { AnalysisEngine } from '../../domain/document';
import type { DocumentAnalysis } from '../../domain/document-analysis';
import type { PageImage } from '../../domain/page-image';
import { type PageRecognition, recognizePage } from '../../recognition/recognize-page';
import type { ImageFile } from '../../services/image-store';
import type { Services } from '../../services/services';
import { analyzeWithBestEngine } from '../ai/analyze-with-best-engine';
import { assertPageCount } from '../capture/assert-page-count';
import { assertNotAborted } from './assert-not-aborted';
import { getAnalysisProgress, getRecognitionProgress, type ProcessingProgress } from './processing-progress';

export interface AnalyzeDocumentOptions {
  /** Temporary images to append as pages. The caller deletes them. */
  addedImages?: readonly ImageFile[];
  signal?: AbortSignal;
  /** Awaited before each page and each stage, so that the caller can yield to rendering. */
  onProgress?: (progress: ProcessingProgress) => void | Promise<void>;
}

interface PageInput {
  /** Null for an added image. */
  storedPage: PageImage | null;
  image: ImageFile;
}

export interface ProcessedPage extends PageInput, PageRecognition {}

export interface ProcessingResult {
  pages: ProcessedPage[];
  analysis: DocumentAnalysis;
  analysisEngine: AnalysisEngine;
}

/** Recognizes one page at a time. When pages are added, the stored pages that already have text keep it. */
async function recognizePages(
  services: Services,
  inputs: readonly PageInput[],
  { signal, onProgress }: AnalyzeDocumentOptions,
): Promise<ProcessedPage[]> {
  const hasAddedPage = inputs.some(({ storedPage }) => !storedPage);
  const pages: ProcessedPage[] = [];
  for (const [pageIndex, input] of inputs.entries()) {
    const storedLines = input.storedPage?.lines ?? [];
    if (hasAddedPage && storedLines.length > 0) {
      pages.push({ ...input, lines: storedLines, rotationDegrees: 0, unsupportedLanguages: [] });
      continue;
    }
    const reportProgress = (pageFraction: number) =>
      onProgress?.(getRecognitionProgress(pageIndex, inputs.length, pageFraction));
    await reportProgress(0);
    assertNotAborted(signal);
    const recognition = await recognizePage(services, input.image, {
      signal,
      onProgress: (pageFraction) => void reportProgress(pageFraction),
    });
    pages.push({ ...input, ...recognition });
  }
  return pages;
}

/** Recognizes and analyzes a document's pages, followed by `options.addedImages`. Writes nothing. */
export async function analyzeDocument(
  services: Services,
  { document, pages: storedPages }: DocumentContents,
  options: AnalyzeDocumentOptions,
): Promise<ProcessingResult> {
  const { addedImages = [], signal, onProgress } = options;
  const inputs = [
    ...storedPages.map((storedPage) => {
      const { fileName, width, height } = storedPage;
      return { storedPage, image: { uri: services.imageStore.getImageUri(fileName), width, height } };
    }),
    ...addedImages.map((image) => ({ storedPage: null, image })),
  ];
  assertPageCount(inputs.length);

  const pages = await recognizePages(services, inputs, options);
  const { analysis, analysisEngine } = await analyzeWithBestEngine(services, pages, {
    today: services.clock.getNow().date,
    category: document.categoryEdited ? document.category : undefined,
    unsupportedLanguages: pages.flatMap((page) => page.unsupportedLanguages),
    async onStageStart(stage) {
      await onProgress?.(getAnalysisProgress(stage, pages.length));
      assertNotAborted(signal);
    },
  });
  return { pages, analysis, analysisEngine };
}
