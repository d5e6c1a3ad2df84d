import type { Language } from '../../domain/language';
import type { RecognizedLine } from '../../domain/recognized-line';
import type { GrayImage } from '../../services/recognition/gray-image';
import type { EngineCapabilities, EngineLine } from '../../services/recognition/text-recognizer';
import { hasArabicScript } from '../character-classes';
import { ORIGINAL_VIEW, type QuarterTurn, roundToQuarterTurn } from '../page-view';
import { decodeView, type PageReading, type RecognitionJob } from '../recognition-job';
import { findMaxBy, sumBy } from '../statistics';
import { mergePasses } from './merge-passes';
import { verifyLineDigits } from './verify-line-digits';

const PROGRESS_AFTER_FIRST_PASS = 0.4;
const PROGRESS_AFTER_SECOND_PASS = 0.7;

/** Returns the rotation that levels most of the text of `lines`. */
function findUprightRotation(lines: EngineLine[]): QuarterTurn {
  const getRotation = (line: EngineLine) => roundToQuarterTurn(-(line.angleDegrees ?? 0));
  const countCharacters = (rotation: QuarterTurn) =>
    sumBy(lines, (line) => (getRotation(line) === rotation ? line.text.length * line.confidence : 0));
  return findMaxBy([...new Set(lines.map(getRotation))], countCharacters) ?? 0;
}

async function readRotated(job: RecognitionJob, rotationDegrees: QuarterTurn, language: Language) {
  const view = { ...ORIGINAL_VIEW, rotationDegrees };
  const image = await decodeView(job, view);
  return { view, image, lines: await job.textRecognizer.recognizeLines(image, language, 'page') };
}

async function verifyDigits(
  job: RecognitionJob,
  image: GrayImage,
  lines: RecognizedLine[],
): Promise<RecognizedLine[]> {
  if (!lines.some(({ text }) => hasArabicScript(text))) return lines;
  const verifiedLines: RecognizedLine[] = [];
  for (const line of lines) {
    await job.checkpoint();
    verifiedLines.push(await verifyLineDigits(image, line, job.checkpoint));
    job.reportProgress(
      PROGRESS_AFTER_SECOND_PASS + ((1 - PROGRESS_AFTER_SECOND_PASS) * verifiedLines.length) / lines.length,
    );
  }
  return verifiedLines;
}

/**
 * Reads a page with an engine that finds the lines itself. Its first language dominates, so the page is read
 * Arabic-first, which also serves for Persian, and then in English.
 */
export async function readWholePage(
  job: RecognitionJob,
  capabilities: EngineCapabilities,
): Promise<PageReading> {
  const firstLanguage = capabilities.languages.includes('ar') ? 'ar' : 'en';
  const initialPass = await readRotated(job, 0, firstLanguage);
  const rotationDegrees = findUprightRotation(initialPass.lines);
  const { view, image, lines } =
    rotationDegrees === 0 ? initialPass : await readRotated(job, rotationDegrees, firstLanguage);
  await job.checkpoint();
  job.reportProgress(PROGRESS_AFTER_FIRST_PASS);

  const englishLines =
    firstLanguage === 'en' ? [] : await job.textRecognizer.recognizeLines(image, 'en', 'page');
  const mergedLines = mergePasses(lines, englishLines).map(({ words, angleDegrees, ...line }) => line);
  await job.checkpoint();
  job.reportProgress(PROGRESS_AFTER_SECOND_PASS);

  const needsSecondReading = !capabilities.reliableDigitScripts.includes('arabic');
  return { view, lines: needsSecondReading ? await verifyDigits(job, image, mergedLines) : mergedLines };
}
