import { type EmbeddedFont, PDF_PAGE } from '../services/paid/pdf-printer';

/** `swap` prints text in a system font, not as blank space, if printing starts before `font` is decoded. */
function buildFontFace({ family, weight, base64 }: EmbeddedFont): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap;
    src: url(data:font/ttf;base64,${base64}); }`;
}

/** The image heights leave room for a caption: a page holds about 950 px in WebKit and 1,016 px in Chromium. */
const LAYOUT_RULES = `
  @page { margin: ${PDF_PAGE.margin}pt; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 14px/1.5 Inter, Vazirmatn, sans-serif; color: #16211F; overflow-wrap: anywhere; }
  [dir=rtl] body { font-family: Vazirmatn, Inter, sans-serif; line-height: 1.65; }
  header { padding-bottom: 16px; border-bottom: 2px solid #0B6B62; }
  h1 { font-size: 28px; font-weight: 600; }
  h2 { margin: 24px 0 4px; font-size: 17px; font-weight: 600; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 9px 0; border-bottom: 1px solid #E4E0D6; text-align: start; vertical-align: baseline; }
  th { width: 38%; padding-inline-end: 16px; font-weight: 400; color: #5A6663; }
  figure { margin-top: 24px; break-inside: avoid; }
  figcaption { margin-bottom: 6px; text-align: center; }
  figcaption, .note, .origin { font-size: 12px; color: #5A6663; }
  img { display: block; max-width: 100%; margin: auto; border: 1px solid #E4E0D6; border-radius: 6px; }
  .portrait { max-height: 860px; }
  .landscape { max-height: 390px; }
  .subtitle { font-weight: 600; color: #0B6B62; }
  .summary { font-size: 15px; color: #5A6663; }
  .value { margin-inline-end: 8px; font-weight: 600; }
  .summary, .value, .note { white-space: pre-line; }
  .badge { display: inline-block; padding: 1px 9px; border-radius: 12px; font-size: 12px; font-weight: 600; }
  .notice { margin-top: 16px; padding: 10px 14px; border-radius: 10px; background: #F6F4EF; }
  .warning { color: #8A5200; background: #FCEFD6; }
  .origin { margin-top: 16px; }`;

export function buildPdfStyles(fonts: readonly EmbeddedFont[]): string {
  return fonts.map(buildFontFace).join('\n') + LAYOUT_RULES;
}
