import { getTranslator, type Translate } from '../i18n/translator';
import type { DocumentReport, ReportRow } from './document-report';

function joinNonEmpty(parts: readonly (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/**
 * Shared text has no direction marks, which would be pasted along with a number. Each value takes its own line
 * instead, because Arabic text before `784-1990-1234567-1` on the same line would reverse its groups.
 */
function formatRow({ label, value, note, isUnconfirmed }: ReportRow, t: Translate): string {
  const markedValue = isUnconfirmed ? `${value} (${t('export.report.unconfirmed')})` : value;
  return joinNonEmpty([`${label}:`, markedValue, note], '\n');
}

export function buildShareText({ language, title, summary, reviewNotice, sections }: DocumentReport): string {
  const t = getTranslator(language);
  const sectionParagraphs = sections.flatMap((section) => [
    `— ${section.title} —`,
    ...section.rows.map((row) => formatRow(row, t)),
  ]);
  return joinNonEmpty([joinNonEmpty([title, summary], '\n'), reviewNotice, ...sectionParagraphs], '\n\n');
}
