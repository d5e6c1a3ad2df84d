import { extractDigits } from '../../domain/digits';

/**
 * After right-to-left text, `784-1990-1234567-6` is laid out, and may be recognized, as `6-1234567-1990-784`.
 * Returns `text` with its groups reversed when only then its digits satisfy `isValid`.
 */
export function restoreGroupOrder(text: string, isValid: (digits: string) => boolean): string {
  const reversedText = text
    .split(/([ -]+)/)
    .reverse()
    .join('');
  return !isValid(extractDigits(text)) && isValid(extractDigits(reversedText)) ? reversedText : text;
}
