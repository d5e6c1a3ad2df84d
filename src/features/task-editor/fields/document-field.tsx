import FileSearch from 'lucide-react-native/icons/file-search';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../../domain/document';
import type { TaskInput } from '../../../domain/task-input';
import { joinDetails } from '../../../i18n/join-details';
import { nameDocument } from '../../../i18n/name-document';
import { IconButton } from '../../../ui/controls/icon-button';
import { SelectField } from '../../../ui/controls/select-field';
import { useLocale } from '../../../ui/locale-scope';
import { SPACING } from '../../../ui/theme/tokens';
import { DocumentPickerSheet } from '../../documents/document-picker-sheet';

interface DocumentFieldProps {
  control: Control<TaskInput>;
  /** The document that the field currently names. */
  document: Document | null;
  onOpenDocument: (documentId: string) => void;
}

export function DocumentField({ control, document, onOpenDocument }: DocumentFieldProps) {
  const { t, language } = useLocale();
  const { value: documentId, onChange: setDocumentId } = useController({ control, name: 'documentId' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = document && nameDocument(document.title, document.personName, language);

  return (
    <View style={styles.row}>
      <View style={styles.picker}>
        <SelectField
          label={t('tasks.editor.document')}
          value={name ? joinDetails([name.kind, name.owner], language) : t('tasks.editor.noDocument')}
          isPlaceholder={!name}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {document && (
        <View style={styles.openButton}>
          <IconButton
            icon={FileSearch}
            label={t('tasks.editor.viewDocument')}
            variant="accent"
            onPress={() => onOpenDocument(document.id)}
          />
        </View>
      )}
      {isPickerOpen && (
        <DocumentPickerSheet
          selectedId={documentId}
          onSelect={setDocumentId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  picker: { flex: 1 },
  openButton: { marginStart: -SPACING.md, marginEnd: SPACING.xs },
});
