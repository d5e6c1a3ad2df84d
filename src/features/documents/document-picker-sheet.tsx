import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';

import { DEFAULT_DOCUMENT_QUERY, listDocumentIds } from '../../database/queries/document-ids';
import { listDocumentItems } from '../../database/queries/document-list-items';
import { parseSearchTerms } from '../../domain/search-key';
import { RadioRow } from '../../ui/controls/radio-row';
import { IconTile } from '../../ui/icon-tile';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';
import { getDocumentAppearance } from '../shared/document-appearance';
import { useDatabaseQuery } from '../shared/use-database-query';
import { describeListItem } from './items/describe-list-item';
import { SearchField } from './search/search-field';

/** A sheet's content is not virtualized, so search reaches the documents beyond these. */
const MAX_OPTION_COUNT = 20;

interface DocumentOptionsProps {
  selectedId: string | null;
  onSelect: (documentId: string | null) => void;
}

/** A choice of one document or none. Selecting an option closes the sheet. */
export function DocumentPickerSheet({
  selectedId,
  onSelect,
  onClose,
}: DocumentOptionsProps & { onClose: () => void }) {
  const { t } = useLocale();
  return (
    <Sheet title={t('library.picker.title')} onClose={onClose}>
      <DocumentOptions
        selectedId={selectedId}
        onSelect={(documentId) => {
          onClose();
          onSelect(documentId);
        }}
      />
    </Sheet>
  );
}

function DocumentOptions({ selectedId, onSelect }: DocumentOptionsProps) {
  const { t, language } = useLocale();
  const [searchText, setSearchText] = useState('');
  const searchTerms = parseSearchTerms(searchText);
  const isSearching = searchTerms.length > 0;
  const items = useDatabaseQuery(['document-options', selectedId, searchTerms], (database, now) => {
    const query = { ...DEFAULT_DOCUMENT_QUERY, searchTerms, sortOrder: 'newest' } as const;
    const pinnedIds = selectedId === null || isSearching ? [] : [selectedId];
    const documentIds = [...pinnedIds, ...listDocumentIds(database, query, now.date, MAX_OPTION_COUNT)];
    // A task linked to an archived document would get no reminder.
    return listDocumentItems(database, documentIds).filter(
      (item) => !item.isArchived || item.id === selectedId,
    );
  });

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} />
      <ListCard role="radiogroup">
        {!isSearching && (
          <RadioRow
            title={t('library.picker.none')}
            leading={<IconTile icon={Unlink} tone="neutral" />}
            isSelected={selectedId === null}
            onPress={() => onSelect(null)}
          />
        )}
        {items.map((item) => (
          <RadioRow
            key={item.id}
            {...describeListItem(item, language)}
            leading={<IconTile {...getDocumentAppearance(item)} />}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        ))}
        {isSearching && items.length === 0 && (
          <ListRow
            title={t('library.noResults.search.title')}
            subtitle={t('library.noResults.search.message')}
          />
        )}
      </ListCard>
      {items.length >= MAX_OPTION_COUNT && (
        <Text variant="caption" color="textSecondary" centered>
          {t('library.picker.searchHint')}
        </Text>
      )}
    </>
  );
}
