import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';

import type { DocumentOverview } from '../../database/queries/document-overview';
import { getText } from '../../domain/trilingual';
import { IconButton } from '../../ui/controls/icon-button';
import { Banner } from '../../ui/feedback/banner';
import { NavigationHeader } from '../../ui/layout/headers';
import { ScrollScreen } from '../../ui/layout/screen';
import { LocaleScope, useLocale } from '../../ui/locale-scope';
import { useShowToast } from '../../ui/overlays/toast';
import { SPACING } from '../../ui/theme/tokens';
import { setArchivedState } from '../../use-cases/documents/archive-document';
import { copyField } from '../../use-cases/export/copy-field';
import { useExportFlow } from '../export/use-export-flow';
import { useServices } from '../shared/services-context';
import { useAction } from '../shared/use-action';
import { DocumentTaskSection } from '../tasks/document-task-section';
import { DocumentHeading } from './document-heading';
import { DocumentMenu } from './document-menu';
import { DocumentSummary } from './document-summary';
import { openEditor } from './open-editor';
import { NoPages } from './pages/no-pages';
import { PageCarousel } from './pages/page-carousel';
import { ReadingSwitch } from './reading-switch';
import { ReviewSection } from './review/review-section';
import { DocumentRows } from './rows/document-rows';
import { useReading } from './use-reading';
import { useReveal } from './use-reveal';

interface DocumentViewProps {
  overview: DocumentOverview;
  onBack?: () => void;
  onDelete: () => void;
}

export function DocumentView({ overview, onBack, onDelete }: DocumentViewProps) {
  const { document, pages, fields } = overview;
  const services = useServices();
  const { t } = useLocale();
  const showToast = useShowToast();
  const reading = useReading();
  const reveal = useReveal(document.sensitive);
  const exportFlow = useExportFlow();
  const { language } = reading.locale;

  const openExport = () => exportFlow.openExport([document.id]);
  const copy = useAction(async (fieldId: string) => {
    await copyField(services, fieldId, language);
    showToast({ message: t('document.copied') });
  });
  const setArchived = useAction((isArchived: boolean) => {
    setArchivedState(services, document.id, isArchived);
    if (isArchived) showToast({ message: t('document.archived.toast') });
  });

  const header = (
    <NavigationHeader onBack={onBack}>
      <IconButton icon={Share} label={t('document.share')} onPress={openExport} />
      <IconButton
        icon={Pencil}
        label={t('common.actions.edit')}
        onPress={() => openEditor(document.id, { reading: language })}
      />
      <DocumentMenu
        overview={overview}
        onExport={openExport}
        onSetArchived={setArchived.run}
        onDelete={onDelete}
      />
    </NavigationHeader>
  );
  return (
    <ScrollScreen header={header}>
      {document.archivedAt !== null && (
        <Banner
          icon={Archive}
          tone="neutral"
          title={t('document.archived.title')}
          message={t('document.archived.message')}
          action={{ label: t('document.menu.unarchive'), onPress: () => setArchived.run(false) }}
        />
      )}
      {pages.length > 0 ? <PageCarousel pages={pages} reveal={reveal} /> : <NoPages document={document} />}
      <LocaleScope {...reading.locale}>
        <DocumentHeading document={document} />
      </LocaleScope>
      <ReviewSection overview={overview} reveal={reveal} />
      {getText(document.summary, language) !== '' && (
        <LocaleScope {...reading.locale}>
          <DocumentSummary state={overview} />
        </LocaleScope>
      )}
      <ReadingSwitch reading={reading} />
      {fields.length > 0 && (
        <LocaleScope {...reading.locale} testID="document-rows" style={styles.rows}>
          <DocumentRows overview={overview} onCopy={copy.run} />
        </LocaleScope>
      )}
      <DocumentTaskSection documentId={document.id} />
      {exportFlow.overlay}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.md },
});
