/** Keeps the groups of a number or code in left-to-right order inside right-to-left text. For display only. */
export function isolateLeftToRight(text: string): string {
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

/** Applies `isolateLeftToRight` to each number or code in `text` that has several groups. */
export function isolateGroupedNumbers(text: string): string {
  return text.replace(LATIN_OR_DIGIT_RUN, (run) =>
    ADJACENT_NUMERIC_GROUPS.test(run) ? isolateLeftToRight(run) : run,
  );
}
