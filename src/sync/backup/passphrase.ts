import { toAsciiDigits } from '../../domain/digits';

export const MIN_PASSPHRASE_LENGTH = 10;

/** Characters that look alike but differ between Arabic and Persian keyboards, or that iOS substitutes as you type. */
const KEYBOARD_VARIANTS: [variants: RegExp, replacement: string][] = [
  [/[یى]/g, 'ي'],
  [/ک/g, 'ك'],
  [/[‘’]/g, "'"],
  [/[“”«»]/g, '"'],
  [/—/g, '--'],
];

/**
 * Returns the same text for a passphrase whichever keyboard typed it. Part of the backup format: after a change,
 * existing backups would not open.
 */
export function normalizePassphrase(passphrase: string): string {
  let text = toAsciiDigits(passphrase.replace(/\p{Cf}/gu, '').normalize('NFKC')).trim();
  for (const [variants, replacement] of KEYBOARD_VARIANTS) text = text.replace(variants, replacement);
  return text;
}

export function hasMinimumLength(passphrase: string): boolean {
  return [...normalizePassphrase(passphrase)].length >= MIN_PASSPHRASE_LENGTH;
}
