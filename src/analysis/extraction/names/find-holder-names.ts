import type { Category } from '../../../domain/document';
import type { FieldRule } from '../../document-types/document-type';
import { BANK_CARD } from '../../document-types/payment-types';
import { findLineBelow, type TextLine } from '../../layout/lay-out-pages';
import { getLineSpan, getWords } from '../../layout/span';
import type { ParsedDocument } from '../../parse-pages';
import { findMaskedCardNumbers } from '../../redaction/masked-card-numbers';
import { createPhraseTest } from '../../text/phrase-index';
import { detectScript } from '../../text/script';
import { findNameVocabulary } from './name-vocabulary';
import type { TextPair } from './pair-text-values';
import { findLabelledNames, LEADING_HONORIFIC, type Name, readName } from './read-name';

const MIN_WRAPPED_NAME_WORD_COUNT = 4;
const CARD_HEADING_LINE_COUNT = 2;
const MIN_UNLABELLED_NAME_WORD_COUNT = 3;

const hasCardWording = createPhraseTest(
  `${BANK_CARD.cues}, credit, gold, classic, signature, infinite, world, rewards, valid, electronic use, کارت`,
);

/**
 * Returns the name in `line` when the line has no label and no word of an organization, address or heading.
 */
function readPlainName(line: TextLine, { labels }: ParsedDocument): Name[] {
  const span = getLineSpan(line);
  const isPlain =
    !labels.get(line)?.length && !line.folded.includes(':') && findNameVocabulary(span).kinds.length === 0;
  return isPlain ? readName(span) : [];
}

function joinNames(first: Name, candidates: readonly Name[]): Name | undefined {
  const second = candidates.find(({ text }) => detectScript(text) === detectScript(first.text));
  return second && { ...first, text: `${first.text} ${second.text}` };
}

/** Joins a given name and a surname that are printed in separate rows. */
function findTwoRowNames(pairs: readonly TextPair[]): Name[] {
  const surnames = findLabelledNames(pairs, ['surname']);
  return findLabelledNames(pairs, ['given_name', 'name']).flatMap(
    (givenName) => joinNames(givenName, surnames) ?? [],
  );
}

/** Adds the end of a long name that wraps to the next line. */
function completeWrappedName(name: Name, document: ParsedDocument): Name {
  const nextLine = findLineBelow(name.span.line);
  if (nextLine?.row.length !== 1 || getWords(name.span).length < MIN_WRAPPED_NAME_WORD_COUNT) return name;
  return joinNames(name, readPlainName(nextLine, document)) ?? name;
}

/** The holder of a bank card is the first plain name after its number. */
function findCardholder(document: ParsedDocument): Name[] {
  const { lines } = document;
  const numberLine = findMaskedCardNumbers(lines)[0]?.line;
  return (numberLine ? lines.slice(lines.indexOf(numberLine)) : [])
    .filter((line) => line.words.length > 1 && !hasCardWording(line))
    .flatMap((line) => readPlainName(line, document))
    .slice(0, 1);
}

function findIdentityHolder(labelledNames: readonly Name[], document: ParsedDocument): Name[] {
  const names = labelledNames.map((name) => completeWrappedName(name, document));
  const mrzName = document.mrz?.name;
  if (mrzName) {
    // The printed name is not truncated, but one that shares no word with the MRZ is misread or is another
    // text.
    const mrzWords = mrzName.value.split(' ');
    const fitsMrz = ({ text }: Name) =>
      detectScript(text) === 'arabic' || mrzWords.some((word) => text.toUpperCase().includes(word));
    return [...names.filter(fitsMrz), { text: mrzName.value, span: getLineSpan(mrzName.line) }];
  }
  if (names.length > 0) return names;
  return document.lines
    .slice(CARD_HEADING_LINE_COUNT)
    .filter((line) => line.words.length >= MIN_UNLABELLED_NAME_WORD_COUNT)
    .flatMap((line) => readPlainName(line, document))
    .map((name) => ({ ...name, isGuess: true }));
}

function findAddressee({ lines }: ParsedDocument): Name[] {
  return lines
    .filter((line) => LEADING_HONORIFIC.test(line.folded))
    .flatMap((line) => readName(getLineSpan(line)));
}

/** Returns the candidates for the holder's name, best first. */
export function findHolderNames(
  rule: FieldRule,
  pairs: readonly TextPair[],
  category: Category,
  document: ParsedDocument,
): Name[] {
  if (rule.qualifier) return findLabelledNames(pairs, rule.roles);
  const partialNames = document.mrz?.name ? [] : findLabelledNames(pairs, ['given_name', 'surname']);
  const names = [...findTwoRowNames(pairs), ...findLabelledNames(pairs, rule.roles), ...partialNames];
  switch (category) {
    case 'passport':
    case 'id_card':
    case 'driving_licence':
      return findIdentityHolder(names, document);
    case 'bank_card':
      return [...names, ...findCardholder(document)];
    default:
      return names.length > 0 ? names : findAddressee(document);
  }
}
