import Braces from 'lucide-react-native/icons/braces';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';

import { listCardImageDocumentIds } from '../../database/queries/list-card-image-document-ids';
import { type Language, LANGUAGES } from '../../domain/language';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { SwitchRow } from '../../ui/controls/switch-row';
import { IconTile } from '../../ui/icon-tile';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { useLocale } from '../../ui/locale-scope';
import type { ExportRequest } from '../../use-cases/export/export-job';
import { MAX_SHARED_DOCUMENT_COUNT } from '../../use-cases/export/share-documents-as-text';
import { useDatabaseQuery } from '../shared/use-database-query';

interface ExportOptionsProps {
  documentIds: readonly string[];
  onShareText: (language: Language) => void;
  onExport: (request: ExportRequest) => void;
}

export function ExportOptions({ documentIds, onShareText, onExport }: ExportOptionsProps) {
  const { t, language: appLanguage } = useLocale();
  const [language, setLanguage] = useState(appLanguage);
  const [includesCardImages, setIncludesCardImages] = useState(false);
  const cardImageDocumentIds = useDatabaseQuery(['card-image-document-ids'], listCardImageDocumentIds);
  const hasCardImages = cardImageDocumentIds.some((documentId) => documentIds.includes(documentId));
  const isMultiple = documentIds.length > 1;
  const exportAs = (format: ExportRequest['format']) =>
    onExport({ documentIds, format, language, includesCardImages });

  return (
    <>
      <SegmentedControl
        label={t('export.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languageNames.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      {hasCardImages && (
        <ListCard>
          <SwitchRow
            title={t('export.cardImages.title')}
            subtitle={t('export.cardImages.description')}
            leading={<IconTile icon={CreditCard} tone="warning" />}
            value={includesCardImages}
            onChange={setIncludesCardImages}
          />
        </ListCard>
      )}
      <ListCard>
        {documentIds.length <= MAX_SHARED_DOCUMENT_COUNT && (
          <ListRow
            title={t('export.formats.text.title')}
            subtitle={t('export.formats.text.description')}
            leading={<IconTile icon={MessageSquareText} tone="accent" />}
            onPress={() => onShareText(language)}
          />
        )}
        <ListRow
          title={t('export.formats.pdf.title')}
          subtitle={t(isMultiple ? 'export.pdfArchiveDescription' : 'export.formats.pdf.description')}
          leading={<IconTile icon={FileText} tone="blue" />}
          onPress={() => exportAs('pdf')}
        />
        <ListRow
          title={t('export.formats.json.title')}
          subtitle={t('export.formats.json.description')}
          leading={<IconTile icon={Braces} tone="violet" />}
          onPress={() => exportAs('json')}
        />
      </ListCard>
    </>
  );
}
