import type { BoundingBox } from '../../domain/recognized-line';
import type { EngineLine } from '../../services/recognition/text-recognizer';
import { hasArabicScript } from '../character-classes';

/** The intersection over union of two boxes around the same printed line. */
const MIN_MATCH_OVERLAP = 0.6;
/** A line that shares less of its area with every line of the other pass is missing from that pass. */
const MAX_UNMATCHED_OVERLAP = 0.3;
/** The English pass turns Arabic script into noise of the lowest confidence. */
const MIN_UNMATCHED_CONFIDENCE = 0.5;

function getArea({ width, height }: BoundingBox): number {
  return width * height;
}

function getSharedArea(first: BoundingBox, second: BoundingBox): number {
  const width = Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height = Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

function getIntersectionOverUnion(first: BoundingBox, second: BoundingBox): number {
  const sharedArea = getSharedArea(first, second);
  return sharedArea / (getArea(first) + getArea(second) - sharedArea);
}

/** Returns the better reading of a Latin line, unverified when the passes read different digits. */
function selectLatinReading(line: EngineLine, englishPass: EngineLine[]): EngineLine {
  const matches = englishPass.filter(
    ({ boundingBox }) => getIntersectionOverUnion(boundingBox, line.boundingBox) >= MIN_MATCH_OVERLAP,
  );
  const englishLine = matches.find(({ text }) => text === line.text) ?? matches[0];
  if (!englishLine) return line;
  const reading = englishLine.confidence >= line.confidence ? englishLine : line;
  const [digits, englishDigits] = [line.text.replace(/\D/g, ''), englishLine.text.replace(/\D/g, '')];
  const hasConflict = digits.length === englishDigits.length && digits !== englishDigits;
  return hasConflict ? { ...reading, hasUnverifiedDigits: true } : reading;
}

function isMissingFrom(lines: EngineLine[], { boundingBox }: EngineLine): boolean {
  return lines.every(
    (line) => getSharedArea(line.boundingBox, boundingBox) < MAX_UNMATCHED_OVERLAP * getArea(boundingBox),
  );
}

/** Takes the lines with Arabic script from `arabicPass`, and Latin lines from whichever pass read them better. */
export function mergePasses(arabicPass: EngineLine[], englishPass: EngineLine[]): EngineLine[] {
  return [
    ...arabicPass.map((line) => (hasArabicScript(line.text) ? line : selectLatinReading(line, englishPass))),
    ...englishPass.filter(
      (line) => line.confidence >= MIN_UNMATCHED_CONFIDENCE && isMissingFrom(arabicPass, line),
    ),
  ];
}
