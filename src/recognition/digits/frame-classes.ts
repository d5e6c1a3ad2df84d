/** A frame without the centre of a glyph. */
export const BLANK = '_';
/** A frame in a word of Arabic script. */
export const ARABIC_WORD = 'A';
/** A frame in a word of Latin letters or ASCII digits. */
export const LATIN_WORD = 'L';

/**
 * The outputs of the digit model. Arabic-Indic and Persian digits differ only in 4, 5 and 6, so the
 * Persian character stands for both forms of every other digit.
 */
export const FRAME_CLASSES = [BLANK, ARABIC_WORD, LATIN_WORD, ...' ۰۱۲۳۴۵۶۷۸۹٤٥٦/-:.,٫'];

/** The model file stores each weight as an integer multiple of this step. */
export const WEIGHT_STEP = 1 / 256;
