import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';

import type { ExtractedField } from '../../../domain/extracted-field';
import { getText } from '../../../domain/trilingual';
import { IconButton } from '../../../ui/controls/icon-button';
import { Touchable } from '../../../ui/controls/touchable';
import { useLocale } from '../../../ui/locale-scope';
import { SPACING } from '../../../ui/theme/tokens';
import { openEditor } from '../open-editor';
import { UnconfirmedBadge, UntranslatedBadge } from './field-badges';
import { FieldValue } from './field-value';

interface FieldRowProps {
  field: ExtractedField;
  isProminent?: boolean;
  onCopy: (fieldId: string) => void;
}

export function FieldRow({ field, isProminent, onCopy }: FieldRowProps) {
  const { t, language } = useLocale();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <FieldValue field={field} isProminent={isProminent} />
        {field.reviewReasons.length > 0 && (
          <View style={styles.badge}>
            <UnconfirmedBadge />
          </View>
        )}
        {field.untranslatedLanguages.includes(language) && (
          <Touchable
            hitSlop={SPACING.md}
            onPress={() => openEditor(field.documentId, { reading: language, fieldId: field.id })}
            style={styles.badge}
          >
            <UntranslatedBadge />
          </Touchable>
        )}
      </View>
      <IconButton
        icon={Copy}
        variant="plain"
        label={t('document.copyRow', { label: getText(field.label, language) })}
        onPress={() => onCopy(field.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  badge: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.xs },
});
