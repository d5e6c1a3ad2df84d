import Archive from 'lucide-react-native/icons/archive';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { ScrollView, StyleSheet } from 'react-native';

import type { DocumentQuery } from '../../database/queries/document-ids';
import { Button } from '../../ui/controls/button';
import { EmptyState, EmptyStateIcon } from '../../ui/feedback/empty-state';
import { useLocale } from '../../ui/locale-scope';
import { SPACING } from '../../ui/theme/tokens';

const APPEARANCE_BY_CAUSE = {
  search: { icon: SearchX, tone: 'neutral' },
  filters: { icon: ListFilter, tone: 'neutral' },
  all: { icon: Archive, tone: 'neutral' },
  expiring: { icon: CalendarCheck, tone: 'accent' },
  review: { icon: CircleCheck, tone: 'accent' },
  archived: { icon: Archive, tone: 'neutral' },
} as const;

export function NoResults({ query, onClearFilter }: { query: DocumentQuery; onClearFilter: () => void }) {
  const { t } = useLocale();
  const hasAttributeFilter = query.category !== null || query.personName !== null;
  const filterCause = hasAttributeFilter ? 'filters' : query.scope;
  const cause = query.searchTerms.length > 0 ? 'search' : filterCause;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration={<EmptyStateIcon {...APPEARANCE_BY_CAUSE[cause]} />}
        title={t(`library.noResults.${cause}.title`)}
        message={t(`library.noResults.${cause}.message`)}
      >
        {(hasAttributeFilter || query.scope !== 'all') && (
          <Button
            label={t('library.noResults.clearFilters')}
            variant="secondary"
            isCompact
            onPress={onClearFilter}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Near the top, where the keyboard does not cover it.
  content: { paddingTop: SPACING.xxxl },
});
