import { useState } from 'react';

import { CATEGORIES, type Category } from '../../../domain/document';
import { SelectField } from '../../../ui/controls/select-field';
import { IconTile } from '../../../ui/icon-tile';
import { useLocale } from '../../../ui/locale-scope';
import { OptionSheet } from '../../../ui/overlays/option-sheet';
import { getDocumentAppearance } from '../../shared/document-appearance';

const OPTION_ICON_SIZE = 32;

function CategoryTile({ category }: { category: Category }) {
  return <IconTile {...getDocumentAppearance({ category, subtype: null })} size={OPTION_ICON_SIZE} />;
}

export function CategoryInput({
  value,
  onChange,
}: {
  value: Category;
  onChange: (category: Category) => void;
}) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('document.form.category');
  const options = CATEGORIES.map((category) => ({
    value: category,
    label: t(`common.categories.${category}`),
    leading: <CategoryTile category={category} />,
  }));
  return (
    <>
      <SelectField
        label={label}
        value={t(`common.categories.${value}`)}
        trailing={<CategoryTile category={value} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
