import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';

import { DOCUMENT_SORT_ORDERS, type DocumentSortOrder } from '../../../database/queries/document-ids';
import { IconButton } from '../../../ui/controls/icon-button';
import { useLocale } from '../../../ui/locale-scope';
import { OptionSheet } from '../../../ui/overlays/option-sheet';

interface SortButtonProps {
  value: DocumentSortOrder;
  onSelect: (sortOrder: DocumentSortOrder) => void;
}

export function SortButton(props: SortButtonProps) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const options = DOCUMENT_SORT_ORDERS.map((sortOrder) => ({
    value: sortOrder,
    label: t(`library.sort.${sortOrder}.label`),
    description: t(`library.sort.${sortOrder}.description`),
  }));
  return (
    <>
      <IconButton icon={ArrowUpDown} label={t('library.sort.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          {...props}
          title={t('library.sort.title')}
          options={options}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
