import { findSegments } from '../layout/find-segments';
import { getFullSpan } from '../layout/spans';
import { surveyPage } from '../layout/survey-page';
import { getTransform, ORIGINAL_VIEW, roundToQuarterTurn } from '../page-view';
import type { PageReading, RecognitionJob } from '../recognition-job';
import { sortBy } from '../statistics';
import { assembleLines } from './assemble-lines';
import { detectLanguage, type PageLanguage } from './detect-language';
import { isUpsideDown } from './is-upside-down';
import { mapConcurrently } from './map-concurrently';
import { readArabicScript } from './read-arabic-script';
import { type EnglishReading, readEnglish } from './read-english';
import { readWithRetry } from './read-with-retry';
import { verifyAsciiNumber } from './verify-ascii-number';
import type { Word } from './word';
import { createWordReader, type ReadWords } from './word-reader';

const PROGRESS_AFTER_LAYOUT = 0.15;
const PROGRESS_AFTER_ENGLISH = 0.55;

async function completeReading(
  readWords: ReadWords,
  reading: EnglishReading,
  page: PageLanguage | null,
): Promise<Word[]> {
  const { segment, doubtfulSpans } = reading;
  let { words } = reading;
  if (reading.isMrzLine) return words;
  if (doubtfulSpans.length > 0) {
    words = page
      ? await readArabicScript(readWords, reading, page)
      : await readWithRetry(readWords, segment, getFullSpan(segment), 'en');
  }
  return Promise.all(words.map((word) => verifyAsciiNumber(readWords, segment, word)));
}

/**
 * Reads a page with an engine that needs each line cut out. Every segment is read as English first, and only
 * what that leaves unexplained goes to the Arabic or Persian model and to the digit model.
 */
export async function readPageByLine(job: RecognitionJob): Promise<PageReading> {
  const readWords = createWordReader(job);
  const reportProgressBetween = (start: number, end: number) => (fraction: number) =>
    job.reportProgress(start + fraction * (end - start));

  const survey = await surveyPage(job);
  if (!survey) return { view: ORIGINAL_VIEW, lines: [] };
  let { view } = survey;
  let segments = await findSegments(job, survey);
  if (await isUpsideDown(readWords, segments)) {
    view = { ...view, rotationDegrees: roundToQuarterTurn(view.rotationDegrees + 180) };
    segments = await findSegments(job, { ...survey, view });
  }
  job.reportProgress(PROGRESS_AFTER_LAYOUT);

  const readings = await mapConcurrently(
    segments,
    (segment) => readEnglish(readWords, segment),
    reportProgressBetween(PROGRESS_AFTER_LAYOUT, PROGRESS_AFTER_ENGLISH),
  );
  const pageLanguage = await detectLanguage(readWords, readings);
  const pageSize = getTransform(job.file, view);
  const lines = await mapConcurrently(
    readings,
    async (reading) =>
      assembleLines(await completeReading(readWords, reading, pageLanguage), reading.segment.box, pageSize),
    reportProgressBetween(PROGRESS_AFTER_ENGLISH, 1),
  );
  return { view, lines: sortBy(lines.flat(), (line) => line.boundingBox.y) };
}
