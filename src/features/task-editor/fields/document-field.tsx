import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../../domain/document';
import type { TaskInput } from '../../../domain/task-input';
import { getText } from '../../../domain/trilingual';
import { joinDetails } from '../../../i18n/join-details';
import { Button } from '../../../ui/controls/button';
import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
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

  return (
    <View style={styles.row}>
      <Touchable onPress={() => setIsPickerOpen(true)} style={styles.picker}>
        <Text variant="caption" color="textSecondary">
          {t('tasks.editor.document')}
        </Text>
        <View style={styles.value}>
          {document ? (
            <Text variant="value" style={styles.name}>
              {joinDetails([getText(document.title, language), document.personName], language)}
            </Text>
          ) : (
            <Text variant="value" weight="regular" color="textSecondary">
              {t('tasks.editor.noDocument')}
            </Text>
          )}
          <Icon icon={ChevronsUpDown} size={16} color="textSecondary" />
        </View>
      </Touchable>
      {document && (
        <Button
          label={t('tasks.editor.viewDocument')}
          variant="plain"
          isCompact
          onPress={() => onOpenDocument(document.id)}
        />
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
  picker: { flex: 1, paddingStart: SPACING.lg, paddingVertical: SPACING.md },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
