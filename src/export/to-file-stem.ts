import sanitizeFileName from 'sanitize-filename';

/** At four UTF-8 bytes each, this leaves room for a suffix and an extension within 255 bytes. */
const MAX_CODE_POINT_COUNT = 60;
/** Characters that Android rejects in a file URI, and direction controls, which can disguise the extension. */
const UNSAFE_CHARACTERS = /[[\]^\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

/** Returns `title` as a file name without an extension. The result is empty when no character is usable. */
export function toFileStem(title: string): string {
  const shortTitle = [...title].slice(0, MAX_CODE_POINT_COUNT).join('');
  return sanitizeFileName(shortTitle.replace(UNSAFE_CHARACTERS, ' '), { replacement: ' ' })
    .replace(/\s+/g, ' ')
    .replace(OUTER_DOTS_AND_SPACES, '');
}
