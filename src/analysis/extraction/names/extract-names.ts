import type { DocumentType, FieldRule } from '../../document-types/document-type';
import { getLineSpan, getPrintedText } from '../../layout/span';
import type { ParsedDocument } from '../../parse-pages';
import { detectScript } from '../../text/script';
import type { ScriptQualifier } from '../../wording/field-labels';
import { translatePlaceName } from '../../wording/place-names';
import { type FoundValue, listReasons } from '../found-value';
import { findHolderNames } from './find-holder-names';
import { findLetterheadNames } from './find-letterhead';
import { pairTextValues, type TextPair } from './pair-text-values';
import { findLabelledNames, type Name } from './read-name';

function getScriptQualifier(name: Name, { origin }: ParsedDocument): ScriptQualifier {
  if (detectScript(name.text) === 'latin') return 'in_english';
  return origin.arabicScriptLanguage === 'fa' ? 'in_persian' : 'in_arabic';
}

/** Returns a row for the best of `names`, and a second row for the best one in the other script. */
function createNameRows(rule: FieldRule, names: readonly Name[], document: ParsedDocument): FoundValue[] {
  const [primary] = names;
  if (!primary) return [];
  const createRow = ({ text, span, isGuess }: Name): FoundValue => ({
    rule,
    content: { type: 'verbatim', text },
    span,
    printedText: text,
    reviewReasons: listReasons({ missing_label: isGuess }),
  });
  const secondary = names.find(({ text }) => detectScript(text) !== detectScript(primary.text));
  if (!secondary || rule.qualifier) return [createRow(primary)];
  return [
    createRow(primary),
    { ...createRow(secondary), scriptQualifier: getScriptQualifier(secondary, document) },
  ];
}

function findIssuerNames(
  rule: FieldRule,
  pairs: readonly TextPair[],
  type: DocumentType,
  document: ParsedDocument,
) {
  const labelledNames = findLabelledNames(pairs, rule.roles);
  if (labelledNames.length > 0 || type.namedAfter !== 'issuer') return labelledNames;
  const isUnknownType = type.category === 'other' && type.subtype === null;
  return findLetterheadNames(document)
    .filter(({ span }) => !pairs.some((pair) => pair.value.line === span.line))
    .filter(
      (name, index) =>
        name.isOrganization || (index === 0 && !isUnknownType && type.category !== 'bank_card'),
    );
}

function findFreeText(rule: FieldRule, pairs: readonly TextPair[]): FoundValue[] {
  const pair = rule.roles.flatMap((role) => pairs.filter(({ label }) => label.role === role))[0];
  if (!pair) return [];
  const span = rule.qualifier === 'subject' ? getLineSpan(pair.value.line, pair.value.start) : pair.value;
  const text = getPrintedText(span);
  return [
    {
      rule,
      content: { type: 'free_text', text, translation: translatePlaceName(text) },
      span,
      reviewReasons: [],
    },
  ];
}

/** Returns the holder, the issuer, the place of issue and the subject of `document`. */
export function extractNames(document: ParsedDocument, type: DocumentType): FoundValue[] {
  const pairs = pairTextValues(document);
  return type.fields.flatMap((rule) => {
    switch (rule.key) {
      case 'holder_name':
        return createNameRows(rule, findHolderNames(rule, pairs, type.category, document), document);
      case 'issuing_authority':
        return createNameRows(rule, findIssuerNames(rule, pairs, type, document), document);
      case 'issue_place':
      case 'custom':
        return findFreeText(rule, pairs);
      default:
        return [];
    }
  });
}
