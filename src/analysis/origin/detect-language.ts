import type { Language } from '../../domain/language';
import type { TextLine } from '../layout/lay-out-pages';
import { expandPhrases } from '../text/expand-phrases';

/** Frequent Persian words that Arabic lacks, with the spellings that an Arabic model gives them. */
const PERSIAN_WORDS = new Set(
  expandPhrases(`
    از, تا, را, با, این, است, برای, شما, خود, شده, شماره, نام, ملی, کارت, خانوادگی, خانوادکی, جمهوری, ایران, شناسه
    مهلت, بیمه, شرکت, بانک, رسید, تومان, سال, ماه, روز, ساعت, مدت, برداخت, يرداخت, فاکتور, قرارداد, خرید, فروش, کد
    صورتحساب, سررسید, مالیات, کواهینامه, رانندکی, يايان, بايان, خواهشمند, بیمه‌نامه, اجاره‌نامه`),
);
const PERSIAN_LETTER = /[پچژگ]/;
/** A word with the article, or a frequent word that Persian papers do not use. */
const ARABIC_WORD = /^(?:[وب]?ال..|لل..|(?:رقم|في|فاتوره|بطاقه|شركه|رخصه)$)/;

/** The share of Arabic-script words from which a document is not an English one. */
const MIN_ARABIC_SCRIPT_SHARE = 0.6;

export interface DocumentLanguages {
  /** The language that the document cannot be read without. That of a bilingual document is English. */
  language: Language;
  /** The language of its Arabic-script text, if it has any. */
  arabicScriptLanguage: 'ar' | 'fa' | null;
}

/**
 * Tells Persian from Arabic by words, because the forms of yeh, kaf and digits depend on the recognition
 * model.
 */
export function detectLanguages(lines: readonly TextLine[]): DocumentLanguages {
  const wordCount = lines.reduce((count, line) => count + line.words.length, 0);
  const words = lines.flatMap((line) =>
    line.words
      .filter((word) => word.script === 'arabic')
      .map((word) => line.folded.slice(word.start, word.end)),
  );
  if (words.length === 0) return { language: 'en', arabicScriptLanguage: null };

  const persianWordCount = words.filter(
    (word) => PERSIAN_WORDS.has(word) || PERSIAN_LETTER.test(word),
  ).length;
  const arabicWordCount = words.filter((word) => ARABIC_WORD.test(word)).length;
  const arabicScriptLanguage = persianWordCount > arabicWordCount ? 'fa' : 'ar';
  const isMostlyArabicScript = words.length / wordCount >= MIN_ARABIC_SCRIPT_SHARE;
  return { language: isMostlyArabicScript ? arabicScriptLanguage : 'en', arabicScriptLanguage };
}
