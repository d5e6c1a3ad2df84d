import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { ScrollView, StyleSheet } from 'react-native';

import type { Language } from '../../domain/language';
import { getDefaultCalendar } from '../../domain/settings';
import { getTranslator } from '../../i18n/translator';
import { Button } from '../../ui/controls/button';
import { EmptyState, EmptyStateIcon } from '../../ui/feedback/empty-state';
import { Screen } from '../../ui/layout/screen';
import { LocaleScope } from '../../ui/locale-scope';

interface RecoveryScreenProps {
  cause: 'database' | 'render';
  language: Language;
  onRetry: () => void;
}

/** Replaces the app after a failure. It uses no service, because the database may be the cause. */
export function RecoveryScreen({ cause, language, onRetry }: RecoveryScreenProps) {
  const t = getTranslator(language);
  return (
    <LocaleScope language={language} calendar={getDefaultCalendar(language)} style={StyleSheet.absoluteFill}>
      <Screen footer={<Button label={t('common.actions.retry')} onPress={onRetry} />}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            illustration={<EmptyStateIcon icon={LifeBuoy} tone="warning" />}
            title={t(`launch.recovery.${cause}.title`)}
            message={t(`launch.recovery.${cause}.message`)}
          />
        </ScrollView>
      </Screen>
    </LocaleScope>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
