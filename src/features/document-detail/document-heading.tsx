import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../domain/document';
import { getText } from '../../domain/trilingual';
import { Badge } from '../../ui/feedback/badge';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { getDocumentAppearance } from '../shared/document-appearance';

export function DocumentHeading({ document }: { document: Document }) {
  const { t, language } = useLocale();

  return (
    <View style={styles.heading}>
      <View style={styles.badges}>
        <Badge
          label={t(`common.categories.${document.category}`)}
          tone="neutral"
          icon={getDocumentAppearance(document).icon}
        />
        {document.personName !== null && (
          <Badge label={document.personName} tone="neutral" icon={UserRound} />
        )}
      </View>
      <Text role="heading" variant="title">
        {getText(document.title, language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
});
