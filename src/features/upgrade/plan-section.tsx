import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { countDocuments } from '../../database/queries/count-documents';
import { FREE_DOCUMENT_LIMIT } from '../../domain/plan';
import { Button } from '../../ui/controls/button';
import { ProgressBar } from '../../ui/feedback/progress-bar';
import { IconTile } from '../../ui/icon-tile';
import { ListCard } from '../../ui/layout/card';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { useLocale } from '../../ui/locale-scope';
import { useShowToast } from '../../ui/overlays/toast';
import { SPACING } from '../../ui/theme/tokens';
import { useColors } from '../../ui/theme/use-colors';
import { useDatabaseQuery, useIsPaid } from '../shared/use-database-query';
import { AiAnalysisRow } from './ai-analysis-row';
import { useRestorePurchase } from './use-restore-purchase';

export function PlanSection() {
  const { t } = useLocale();
  const colors = useColors();
  const isPaid = useIsPaid();
  const showToast = useShowToast();
  const { restorePurchase, isRestoring, overlay } = useRestorePurchase(() =>
    showToast({ message: t('upgrade.settings.restored') }),
  );

  return (
    <Section title={t('upgrade.settings.section')}>
      <ListCard>
        {isPaid ? (
          <ListRow
            title={t('upgrade.settings.paid')}
            subtitle={t('upgrade.benefits.unlimited.title')}
            leading={<IconTile icon={BadgeCheck} tone="accent" />}
          />
        ) : (
          <FreePlanSummary />
        )}
        <AiAnalysisRow />
        <ListRow
          title={t('upgrade.settings.restore')}
          subtitle={isPaid ? undefined : t('upgrade.settings.restoreDescription')}
          leading={<IconTile icon={RotateCcw} tone="blue" />}
          trailing={isRestoring && <ActivityIndicator color={colors.accent} />}
          aria-busy={isRestoring}
          onPress={restorePurchase}
        />
      </ListCard>
      {overlay}
    </Section>
  );
}

function FreePlanSummary() {
  const { t } = useLocale();
  const documentCount = useDatabaseQuery(['plan-document-count'], countDocuments);
  const usage =
    documentCount > FREE_DOCUMENT_LIMIT
      ? t('upgrade.settings.overLimit')
      : t('upgrade.settings.usage', { documentCount, documentLimit: FREE_DOCUMENT_LIMIT });
  return (
    <View>
      <ListRow
        title={t('upgrade.settings.free')}
        subtitle={usage}
        leading={<IconTile icon={FileClock} tone="accent" />}
      />
      <View style={styles.usage}>
        <ProgressBar fraction={Math.min(1, documentCount / FREE_DOCUMENT_LIMIT)} label={usage} />
        <Button
          label={t('upgrade.settings.upgrade')}
          variant="secondary"
          onPress={() => router.navigate('/upgrade')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  usage: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
