import X from 'lucide-react-native/icons/x';

import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { NavigationHeader } from '../../../ui/layout/headers';
import { useLocale } from '../../../ui/locale-scope';
import type { Selection } from './use-selection';

export function SelectionHeader({ selection }: { selection: Selection }) {
  const { t } = useLocale();
  return (
    <NavigationHeader title={t('library.selection.count', { total: selection.selectedIds.size })}>
      <Button
        label={t(selection.isAllSelected ? 'library.selection.selectNone' : 'library.selection.selectAll')}
        variant="secondary"
        isCompact
        onPress={selection.toggleAll}
      />
      <IconButton icon={X} label={t('common.actions.done')} onPress={selection.endSelection} />
    </NavigationHeader>
  );
}
