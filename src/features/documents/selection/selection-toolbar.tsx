import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import { ConfirmationSheet } from '../../../ui/overlays/confirmation-sheet';
import { useShowToast } from '../../../ui/overlays/toast';
import { Text } from '../../../ui/text';
import { type ColorName, MOTION_DURATION_MS, SPACING } from '../../../ui/theme/tokens';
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
      <View
        role="toolbar"
        style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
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
      </View>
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

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  disabled: boolean;
  onPress: () => void;
}

function ToolbarButton({ icon, label, color = 'accent', disabled, onPress }: ToolbarButtonProps) {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} color={color} size={18} />
      <Text variant="label" weight="semibold" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderTopWidth: 1 },
  button: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
});
