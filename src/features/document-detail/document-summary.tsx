import { StyleSheet, View } from 'react-native';

import { describeDocument } from '../../analysis/describe-document';
import { getText } from '../../domain/trilingual';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { type DocumentState, getFacts } from '../../use-cases/documents/document-state';
import { UnconfirmedBadge } from './rows/field-badges';

export function DocumentSummary({ state }: { state: DocumentState }) {
  const { language } = useLocale();
  const summary = getText(state.document.summary, language);
  const hasFlaggedDate = state.fields.some(
    (field) => field.dateValue !== null && field.reviewReasons.length > 0,
  );
  // The standard summary marks a flagged date itself. One written by the user or the AI model may not.
  const needsMark = hasFlaggedDate && summary !== describeDocument(getFacts(state)).summary[language];
  return (
    <View style={styles.summary}>
      <Text variant="label" weight="regular" color="textSecondary">
        {summary}
      </Text>
      {needsMark && <UnconfirmedBadge />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'flex-start',
    gap: SPACING.xs,
    marginTop: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});
