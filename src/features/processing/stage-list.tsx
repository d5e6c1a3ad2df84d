import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PROCESSING_STAGES } from '../../domain/document-analysis';
import { joinDetails } from '../../i18n/join-details';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import type { ProcessingProgress } from '../../use-cases/processing/processing-progress';

const MARK_SIZE = 24;

function StageRow({ label, isDone, isActive }: { label: string; isDone: boolean; isActive: boolean }) {
  const colors = useColors();
  const { t } = useLocale();
  return (
    <View
      accessible
      aria-busy={isActive}
      aria-valuetext={isDone ? t('common.actions.done') : undefined}
      style={styles.row}
    >
      {isActive ? (
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      ) : (
        <Icon icon={isDone ? CircleCheck : Circle} size={MARK_SIZE} color={isDone ? 'accent' : 'border'} />
      )}
      <Text
        weight={isActive ? 'semibold' : 'regular'}
        color={isActive || isDone ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** The progress bar and the five stages. A null `progress` shows all of them done. */
export function StageList({
  progress,
  pageCount,
}: {
  progress: ProcessingProgress | null;
  pageCount: number;
}) {
  const { t, language } = useLocale();
  const activeIndex = progress ? PROCESSING_STAGES.indexOf(progress.stage) : PROCESSING_STAGES.length;
  const pageDetail =
    progress?.stage === 'recognize' && pageCount > 1
      ? t('capture.processing.pageOfCount', { number: progress.pageIndex + 1, pageCount })
      : t('common.pageCount', { count: pageCount });

  return (
    <Card style={styles.card}>
      <ProgressBar fraction={progress?.fraction ?? 1} label={t('capture.processing.title')} />
      {PROCESSING_STAGES.map((stage, index) => (
        <StageRow
          key={stage}
          label={joinDetails(
            [t(`capture.processing.stages.${stage}`), stage === 'recognize' ? pageDetail : null],
            language,
          )}
          isDone={index < activeIndex}
          isActive={index === activeIndex}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  spinner: { width: MARK_SIZE, height: MARK_SIZE },
  label: { flex: 1 },
});
