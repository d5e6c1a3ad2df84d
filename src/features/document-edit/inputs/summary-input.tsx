import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import type { Trilingual } from '../../../domain/trilingual';
import { useLocale } from '../../../ui/locale-scope';
import { ReadingsInput } from './readings-input';

const THREE_LINE_HEIGHT = 92;

export function SummaryInput({ storedSummary }: { storedSummary: Trilingual }) {
  const { t, language } = useLocale();
  const isGenerated = storedSummary[language] !== null && !storedSummary.userEdited[language];
  return (
    <ReadingsInput
      name="summary"
      label={t('document.form.summary')}
      placeholder={t('document.form.summaryPlaceholder')}
      hint={
        isGenerated ? { icon: Info, color: 'textSecondary', message: t('document.form.summaryHint') } : null
      }
      variant="body"
      multiline
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: THREE_LINE_HEIGHT, verticalAlign: 'top' },
});
