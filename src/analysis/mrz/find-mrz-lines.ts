import type { TextLine } from '../layout/lay-out-pages';

/**
 * The lines of a machine-readable zone, with fillers and lengths repaired. A line that was not read is all
 * fillers.
 */
interface MrzLines {
  texts: string[];
  numberLine: TextLine | undefined;
  dateLine: TextLine;
  nameLine: TextLine | undefined;
  /** The name field as recognized. */
  nameText: string;
}

const LINE_LENGTHS = { TD1: 30, TD2: 36, TD3: 44 };
const MIN_LINE_LENGTH = 15;
/** The document code and the issuing state precede the name or the number. */
const HEADER_LENGTH = 5;
/** A digit, or a letter that recognition returns for one. */
const DIGIT = '[0-9OQDILSBZG]';

/** `A000123453IRN9001158F3103142`, then optional data and check digits */
const TWO_LINE_DATA = new RegExp(`([A-Z0-9<]{9}${DIGIT}[A-Z0158<]{3}${DIGIT}{7}[A-Z<]${DIGIT}{7})(.*)`);
/** `9001158F2803146IND`, then optional data and a check digit */
const TD1_DATA = new RegExp(`^.{0,2}?(${DIGIT}{7}[A-Z<]${DIGIT}{7}[A-Z0158<]{3})(.*)`);
/** `ILARE1000000018`, then optional data */
const TD1_HEADER = /^([IAC1][A-Z<1][A-Z0158<]{3}[A-Z0-9<]{10})(.*)/;
/** `P<IRNNEMOONEH<<SARA<<<` */
const NAME_HEADER = /^[PIACV][A-Z<][A-Z0158<]{3}.*</;

/** Returns the MRZ characters of the row of `line`, which recognition may have split into pieces. */
function getRowText(line: TextLine): string {
  return line.row
    .map((piece) => piece.folded)
    .join('')
    .toUpperCase()
    .replace(/^([PV])«/, '$1<')
    .replaceAll('«', '<<')
    .replace(/[‹([{]/g, '<')
    .replace(/[^A-Z0-9</:]/g, '');
}

/** Replaces the letters that recognition returns for fillers, where they stand among fillers. */
function repairFillers(text: string): string {
  return text.replace(/[<KCLSE]{3,}/g, (run) => (run.includes('<') ? '<'.repeat(run.length) : run));
}

/** Fits `tail` to `length` by resizing its last run of fillers, so that final check digits stay last. */
function fitTail(tail: string, length: number): string {
  const repairedTail = repairFillers(tail);
  if (repairedTail.length === length) return repairedTail;
  const [, data = repairedTail, checkDigits = ''] = /^(.*<)([0-9O]{1,2})$/.exec(repairedTail) ?? [];
  const dataLength = length - checkDigits.length;
  return data.slice(0, dataLength).padEnd(dataLength, '<') + checkDigits;
}

function fitLine([, fixedPart = '', tail = '']: readonly string[], length: number): string {
  return fixedPart + fitTail(tail, length - fixedPart.length);
}

interface Row {
  line: TextLine;
  text: string;
}

function readTwoLineZone(row: Row, previous: Row | undefined): MrzLines | undefined {
  const data = TWO_LINE_DATA.exec(row.text);
  if (!data) return undefined;
  const header = previous && NAME_HEADER.test(previous.text) ? previous : undefined;
  if (!header && !row.text.includes('<')) return undefined;
  const length = header && /^[IAC]/.test(header.text) ? LINE_LENGTHS.TD2 : LINE_LENGTHS.TD3;
  return {
    texts: [(header?.text.charAt(0) ?? 'P').padEnd(length, '<'), fitLine(data, length)],
    numberLine: row.line,
    dateLine: row.line,
    nameLine: header?.line,
    nameText: header?.text.slice(HEADER_LENGTH) ?? '',
  };
}

function readThreeLineZone(row: Row, previous: Row | undefined, next: Row | undefined): MrzLines | undefined {
  const data = TD1_DATA.exec(row.text);
  const header = TD1_HEADER.exec(previous?.text ?? '');
  if (!data || (!header && !row.text.includes('<'))) return undefined;
  const nameRow = next?.text.includes('<') ? next : undefined;
  return {
    texts: [header ?? ['', 'I'], data, []].map((parts) => fitLine(parts, LINE_LENGTHS.TD1)),
    numberLine: header ? previous?.line : undefined,
    dateLine: row.line,
    nameLine: nameRow?.line,
    nameText: nameRow?.text ?? '',
  };
}

/** Finds the first machine-readable zone in `lines` by its line of dates, which has the most rigid shape. */
export function findMrzLines(lines: readonly TextLine[]): MrzLines | undefined {
  if (!lines.some((line) => /[<«‹]/.test(line.folded))) return undefined;
  const rows = lines
    .filter((line) => line.row[0] === line)
    .map((line) => ({ line, text: getRowText(line) }))
    .filter(({ text }) => text.length >= MIN_LINE_LENGTH || text.includes('<<'));
  for (const [index, row] of rows.entries()) {
    if (!/\d{4}/.test(row.text)) continue;
    const zone =
      readTwoLineZone(row, rows[index - 1]) ?? readThreeLineZone(row, rows[index - 1], rows[index + 1]);
    if (zone) return zone;
  }
  return undefined;
}
