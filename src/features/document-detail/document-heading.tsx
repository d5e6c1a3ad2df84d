import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../domain/document';
import { isSamePerson } from '../../domain/person';
import { joinDetails } from '../../i18n/join-details';
import { Badge } from '../../ui/feedback/badge';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { getDocumentAppearance } from '../shared/document-appearance';
import { splitTitle } from '../shared/split-title';

export function DocumentHeading({ document }: { document: Document }) {
  const { t, language } = useLocale();
  const { name, details } = splitTitle(document.title, language);
  // The person has a badge.
  const subtitle = joinDetails(
    details.filter((detail) => !isSamePerson(detail, document.personName)),
    language,
  );

  const categoryName = t(`common.categories.${document.category}`);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {name}
      </Text>
      {subtitle !== '' && <Text variant="rowTitle">{subtitle}</Text>}
      {(name !== categoryName || document.personName !== null) && (
        <View style={styles.badges}>
          {name !== categoryName && (
            <Badge label={categoryName} tone="neutral" icon={getDocumentAppearance(document).icon} />
          )}
          {document.personName !== null && (
            <Badge label={document.personName} tone="neutral" icon={UserRound} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
});
