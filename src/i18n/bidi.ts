/** Keeps the groups of a number or code in left-to-right order inside right-to-left text. For display only. */
function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Isolates text of unknown direction, such as a name, from the text around it. For display only. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/** A run of Latin letters, digits and mask bullets, with the punctuation and single spaces between them. */
const LATIN_OR_DIGIT_RUN = /[A-Za-z0-9٠-٩۰-۹•]+(?:[-/.,:٫٬ ][A-Za-z0-9٠-٩۰-۹•]+)*/g;
/** Two numeric groups that the bidirectional algorithm would swap: `784-1990`, `•••• 4242`. */
const ADJACENT_NUMERIC_GROUPS = /[0-9٠-٩۰-۹•][- ][0-9٠-٩۰-۹•]|[0-9٠-٩۰-۹][-/][A-Za-z]/;

/** After Latin text, an Arabic comma and the number that follows it would join that text: `Omar، 31 ديسمبر`. */
const LEADING_ARABIC_COMMA = /^[.)]?،/;

/** Applies `isolateLeftToRight` to each run in `text` that would otherwise reorder or displace a number. */
export function isolateGroupedNumbers(text: string): string {
  return text.replace(LATIN_OR_DIGIT_RUN, (run, offset: number) => {
    const isLatinListItem =
      /[A-Za-z]/.test(run) && LEADING_ARABIC_COMMA.test(text.slice(offset + run.length));
    return isLatinListItem || ADJACENT_NUMERIC_GROUPS.test(run) ? isolateLeftToRight(run) : run;
  });
}
