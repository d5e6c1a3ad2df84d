import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../ui/feedback/progress-bar';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';

export function ExportProgress({
  completedCount,
  documentCount,
}: {
  completedCount: number;
  documentCount: number;
}) {
  const { t } = useLocale();
  const position = Math.min(Math.floor(completedCount) + 1, documentCount);
  return (
    <View style={styles.progress}>
      <ProgressBar fraction={completedCount / documentCount} label={t('export.progress.title')} />
      {documentCount > 1 && (
        <Text variant="label" color="textSecondary">
          {t('export.progress.position', { position, total: documentCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.lg },
});
