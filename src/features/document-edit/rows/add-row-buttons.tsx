import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { getFieldLabel } from '../../../analysis/describe-field';
import type { Category } from '../../../domain/document';
import type { FieldIdentity } from '../../../domain/document-analysis';
import { Icon } from '../../../ui/icon';
import { ListCard } from '../../../ui/layout/card';
import { ListRow } from '../../../ui/layout/list-row';
import { useLocale } from '../../../ui/locale-scope';
import { Sheet } from '../../../ui/overlays/sheet';
import { assertPaidPlan } from '../../../use-cases/plan/plan-limits';
import { useServices } from '../../shared/services-context';
import { useAction } from '../../shared/use-action';
import { useIsPaid } from '../../shared/use-database-query';

interface AddRowButtonsProps {
  category: Category;
  addableRows: FieldIdentity[];
  onAddRow: (row: FieldIdentity) => void;
  onAddCustomRow: () => void;
}

export function AddRowButtons({ category, addableRows, onAddRow, onAddCustomRow }: AddRowButtonsProps) {
  const { database } = useServices();
  const { t, language } = useLocale();
  const isPaid = useIsPaid();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addCustomRow = useAction(() => {
    assertPaidPlan(database, 'custom_rows');
    onAddCustomRow();
  });
  const plusIcon = <Icon icon={Plus} color="accent" />;

  return (
    <>
      <ListCard>
        {addableRows.length > 0 && (
          <ListRow
            title={t('document.form.addRow')}
            titleColor="accent"
            leading={plusIcon}
            trailing={null}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <ListRow
          title={t('document.form.addCustomRow')}
          titleColor="accent"
          subtitle={isPaid ? undefined : t('document.menu.fullVersion')}
          leading={<Icon icon={ListPlus} color="accent" />}
          trailing={null}
          onPress={addCustomRow.run}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet title={t('document.form.addRow')} onClose={() => setIsSheetOpen(false)}>
          <ListCard>
            {addableRows.map((row) => (
              <ListRow
                key={`${row.key}/${row.qualifier}`}
                title={getFieldLabel(row.key, category, row.qualifier)[language]}
                trailing={plusIcon}
                onPress={() => {
                  setIsSheetOpen(false);
                  onAddRow(row);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
