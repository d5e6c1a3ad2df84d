import { createSearchKey } from '../../../domain/search-key';
import { useLocale } from '../../../ui/locale-scope';
import { describeListItem } from '../items/describe-list-item';
import { DocumentRow } from '../items/document-row';
import type { DocumentItemProps } from '../items/document-touchable';
import { createExcerpt } from './create-excerpt';
import { Excerpt } from './excerpt';

/** A row with the matching text, unless the row's own text already shows every term. */
export function SearchResultRow({
  searchTerms,
  ...itemProps
}: DocumentItemProps & { searchTerms: readonly string[] }) {
  const { language } = useLocale();
  const { matchingPassage } = itemProps.item;
  const { title, subtitle } = describeListItem(itemProps.item, language);
  const rowKey = createSearchKey(`${title} ${subtitle}`);
  const hasHiddenMatch = searchTerms.some((term) => !rowKey.includes(term));
  return (
    <DocumentRow {...itemProps}>
      {hasHiddenMatch && matchingPassage !== null && (
        <Excerpt words={createExcerpt(matchingPassage, searchTerms, language)} />
      )}
    </DocumentRow>
  );
}
