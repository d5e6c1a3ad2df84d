import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ToolbarButton } from '../../../ui/controls/toolbar-button';
import { Card } from '../../../ui/layout/card';
import { useLocale } from '../../../ui/locale-scope';
import { ConfirmationSheet } from '../../../ui/overlays/confirmation-sheet';
import { useShowToast } from '../../../ui/overlays/toast';
import { MOTION_DURATION_MS, SCREEN_MARGIN, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';
import { deleteDocuments } from '../../../use-cases/selection/delete-documents';
import { setDocumentsArchived } from '../../../use-cases/selection/set-documents-archived';
import { useExportFlow } from '../../export/use-export-flow';
import { useServices } from '../../shared/services-context';
import { useAction } from '../../shared/use-action';
import type { Selection } from './use-selection';

export function SelectionToolbar({ selection, isInArchive }: { selection: Selection; isInArchive: boolean }) {
  const services = useServices();
  const colors = useColors();
  const { t } = useLocale();
  const showToast = useShowToast();
  const exportFlow = useExportFlow();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const documentIds = [...selection.selectedIds];
  const isEmpty = documentIds.length === 0;

  const undoArchiving = useAction((changedIds: string[]) =>
    setDocumentsArchived(services, changedIds, isInArchive),
  );
  const toggleArchived = useAction(() => {
    const changedIds = setDocumentsArchived(services, documentIds, !isInArchive);
    selection.endSelection();
    showToast({
      message: t(isInArchive ? 'library.selection.unarchived' : 'library.selection.archived', {
        count: changedIds.length,
      }),
      action: { label: t('common.actions.undo'), onPress: () => undoArchiving.run(changedIds) },
    });
  });
  const deleteSelected = useAction(() => {
    setIsConfirmingDelete(false);
    deleteDocuments(services, documentIds);
    selection.endSelection();
  });

  return (
    <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)}>
      <Card role="toolbar" style={[styles.toolbar, { backgroundColor: colors.accentTint }]}>
        <ToolbarButton
          icon={isInArchive ? ArchiveRestore : Archive}
          label={t(isInArchive ? 'library.selection.unarchive' : 'library.selection.archive')}
          disabled={isEmpty}
          onPress={toggleArchived.run}
        />
        <ToolbarButton
          icon={Share}
          label={t('library.selection.export')}
          disabled={isEmpty}
          onPress={() => exportFlow.openExport(documentIds)}
        />
        <ToolbarButton
          icon={Trash}
          color="danger"
          label={t('common.actions.delete')}
          disabled={isEmpty}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </Card>
      {exportFlow.overlay}
      {isConfirmingDelete && (
        <ConfirmationSheet
          title={t('library.selection.deleteTitle', { count: documentIds.length })}
          message={t('library.selection.deleteMessage')}
          confirmLabel={t('library.selection.confirmDelete')}
          isDestructive
          onConfirm={deleteSelected.run}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', marginHorizontal: SCREEN_MARGIN, marginVertical: SPACING.sm },
});
