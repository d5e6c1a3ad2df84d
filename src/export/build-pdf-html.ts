import { escape as escapeHtml } from 'html-escaper';

import { getDirection } from '../domain/language';
import { isolateGroupedNumbers } from '../i18n/bidi';
import { getTranslator, type Translate } from '../i18n/translator';
import type { EmbeddedFont } from '../services/paid/pdf-printer';
import { buildPdfStyles } from './build-pdf-styles';
import type { DocumentReport, ReportRow, ReportSection } from './document-report';

export interface PdfImage {
  /** Null when the image has not been downloaded to this device. */
  jpegBase64: string | null;
  orientation: 'portrait' | 'landscape';
}

/** `omitted` stands for images that show a card number. */
export type PdfImages = readonly PdfImage[] | 'omitted';

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

/** Escapes `text`, gives it its own direction, and keeps its grouped numbers in printed order. */
function renderText(text: string): string {
  return `<bdi>${escapeHtml(isolateGroupedNumbers(text))}</bdi>`;
}

function renderParagraph(className: string, text: string | null): string {
  return text ? `<p class="${className}">${renderText(text)}</p>` : '';
}

function renderRow({ label, value, note, isUnconfirmed }: ReportRow, t: Translate): string {
  const badge = isUnconfirmed
    ? `<span class="badge warning">${renderText(t('export.report.unconfirmed'))}</span>`
    : '';
  return `<tr>
    <th scope="row">${renderText(label)}</th>
    <td><span class="value">${renderText(value)}</span>${badge}${renderParagraph('note', note)}</td>
  </tr>`;
}

function renderSection({ title, rows }: ReportSection, t: Translate): string {
  return `<h2>${renderText(title)}</h2><table>${rows.map((row) => renderRow(row, t)).join('')}</table>`;
}

function renderImages(images: PdfImages, t: Translate): string {
  if (images === 'omitted') return renderParagraph('notice', t('export.report.cardImagesOmitted'));
  const figures = images.map(({ jpegBase64, orientation }, index) => {
    const caption = t('export.report.page', { position: index + 1, total: images.length });
    const content =
      jpegBase64 === null
        ? renderParagraph('notice', t('export.report.imageMissing'))
        : `<img class="${orientation}" alt="" src="data:image/jpeg;base64,${jpegBase64}">`;
    return `<figure><figcaption>${renderText(caption)}</figcaption>${content}</figure>`;
  });
  return figures.join('');
}

/** Returns a page that loads nothing from outside itself. */
export function buildPdfHtml(
  report: DocumentReport,
  images: PdfImages,
  fonts: readonly EmbeddedFont[],
): string {
  const t = getTranslator(report.language);
  return `<!doctype html>
<html lang="${report.language}" dir="${getDirection(report.language)}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
  <title>${escapeHtml(report.title)}</title>
  <style>${buildPdfStyles(fonts)}</style>
</head>
<body>
  <header>
    ${renderParagraph('subtitle', report.subtitle)}
    <h1>${renderText(report.title)}</h1>
    ${renderParagraph('summary', report.summary)}
  </header>
  ${renderParagraph('notice warning', report.reviewNotice)}
  ${report.sections.map((section) => renderSection(section, t)).join('')}
  ${renderParagraph('origin', report.origin)}
  ${renderImages(images, t)}
</body>
</html>`;
}
