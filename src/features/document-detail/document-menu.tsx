import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePlus from 'lucide-react-native/icons/file-plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { DocumentOverview } from '../../database/queries/document-overview';
import { MAX_PAGE_COUNT } from '../../domain/document';
import { IconButton } from '../../ui/controls/icon-button';
import { useLocale } from '../../ui/locale-scope';
import { ActionSheet, type SheetAction } from '../../ui/overlays/action-sheet';
import { ConfirmationSheet } from '../../ui/overlays/confirmation-sheet';
import { useCapture } from '../capture/use-capture';
import { splitTitle } from '../shared/split-title';
import { useIsPaid } from '../shared/use-database-query';
import { useHasImages } from './pages/use-has-images';

interface DocumentMenuProps {
  overview: DocumentOverview;
  onExport: () => void;
  onSetArchived: (isArchived: boolean) => void;
  onDelete: () => void;
}

/** The "More" button with its menu and the delete confirmation. */
export function DocumentMenu({
  overview: { document, pages },
  onExport,
  onSetArchived,
  onDelete,
}: DocumentMenuProps) {
  const { t, language } = useLocale();
  const capture = useCapture();
  const isPaid = useIsPaid();
  const hasImages = useHasImages(pages);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);

  const actions: (SheetAction | false)[] = [
    hasImages &&
      pages.length < MAX_PAGE_COUNT && {
        label: t('document.pages.add'),
        icon: FilePlus,
        onPress: () => capture.addPages(document.id),
      },
    hasImages &&
      pages.length > 0 && {
        label: t('document.menu.analyzeAgain'),
        description: t('document.menu.analyzeAgainHint'),
        icon: ScanText,
        onPress: () => capture.analyzeAgain(document.id),
      },
    {
      label: t('export.title'),
      description: isPaid ? undefined : t('document.menu.fullVersion'),
      icon: Share,
      tone: 'blue',
      onPress: onExport,
    },
    document.archivedAt === null
      ? {
          label: t('document.menu.archive'),
          description: t('document.menu.archiveHint'),
          icon: Archive,
          tone: 'neutral',
          onPress: () => onSetArchived(true),
        }
      : {
          label: t('document.menu.unarchive'),
          icon: ArchiveRestore,
          tone: 'neutral',
          onPress: () => onSetArchived(false),
        },
    { label: t('document.menu.delete'), icon: Trash, tone: 'danger', onPress: () => setOpenSheet('delete') },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.actions.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={splitTitle(document.title, language).name}
          actions={actions.filter((action) => action !== false)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmationSheet
          title={t('document.delete.title')}
          message={t('document.delete.message')}
          confirmLabel={t('common.actions.delete')}
          isDestructive
          onConfirm={onDelete}
          onCancel={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
