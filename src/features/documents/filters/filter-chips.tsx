import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Files from 'lucide-react-native/icons/files';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import {
  countDocumentsByScope,
  type DocumentScope,
  listUsedCategories,
} from '../../../database/queries/document-ids';
import { listPersonNames } from '../../../database/queries/people';
import { CATEGORIES } from '../../../domain/document';
import { Chip, ChipRow } from '../../../ui/controls/chip';
import { IconTile } from '../../../ui/icon-tile';
import { useLocale } from '../../../ui/locale-scope';
import { OptionSheet, type SheetOption } from '../../../ui/overlays/option-sheet';
import { getDocumentAppearance } from '../../shared/document-appearance';
import { useDatabaseQuery } from '../../shared/use-database-query';
import type { DocumentFilter } from './use-document-filter';

export function FilterChips({
  filter,
  onChange,
}: {
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
}) {
  const { t } = useLocale();
  const counts = useDatabaseQuery(['document-counts', filter.category, filter.personName], (database, now) =>
    countDocumentsByScope(database, filter, now.date),
  );
  const usedCategories = useDatabaseQuery(['used-categories'], listUsedCategories);
  const personNames = useDatabaseQuery(['person-names'], listPersonNames);

  const categoryOptions = CATEGORIES.filter((category) => usedCategories.includes(category)).map(
    (category) => ({
      value: category,
      label: t(`common.categories.${category}`),
      leading: <IconTile {...getDocumentAppearance({ category, subtype: null })} />,
    }),
  );
  const personOptions = personNames.map((name) => ({
    value: name,
    label: name,
    leading: <IconTile icon={User} tone="accent" isRound />,
  }));

  const renderScopeChip = (scope: DocumentScope) => (
    <Chip
      label={t(`library.scopes.${scope}`, { total: counts[scope] })}
      isSelected={filter.scope === scope}
      onPress={() => onChange({ ...filter, scope })}
    />
  );

  return (
    <ChipRow>
      {renderScopeChip('all')}
      {renderScopeChip('expiring')}
      {renderScopeChip('review')}
      <OptionChip
        title={t('library.kind.title')}
        selectedLabel={filter.category && t(`common.categories.${filter.category}`)}
        options={[
          { value: null, label: t('library.kind.any'), leading: <IconTile icon={Files} tone="neutral" /> },
          ...categoryOptions,
        ]}
        value={filter.category}
        onSelect={(category) => onChange({ ...filter, category })}
      />
      {(personNames.length > 0 || filter.personName !== null) && (
        <OptionChip
          title={t('library.person.title')}
          selectedLabel={filter.personName}
          options={[
            {
              value: null,
              label: t('library.person.any'),
              leading: <IconTile icon={Users} tone="neutral" isRound />,
            },
            ...personOptions,
          ]}
          value={filter.personName}
          onSelect={(personName) => onChange({ ...filter, personName })}
        />
      )}
      {renderScopeChip('archived')}
    </ChipRow>
  );
}

interface OptionChipProps<Value> {
  title: string;
  /** Null while the filter is off. */
  selectedLabel: string | null;
  options: readonly SheetOption<Value | null>[];
  value: Value | null;
  onSelect: (value: Value | null) => void;
}

function OptionChip<Value extends string>({ selectedLabel, ...sheetProps }: OptionChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={selectedLabel ?? sheetProps.title}
        icon={ChevronDown}
        isSelected={selectedLabel !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
