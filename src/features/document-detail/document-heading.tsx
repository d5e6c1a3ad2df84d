import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import type { Document } from '../../domain/document';
import type { Language } from '../../domain/language';
import { isSamePerson } from '../../domain/person';
import { getText } from '../../domain/trilingual';
import { joinDetails, splitDetails } from '../../i18n/join-details';
import { Badge } from '../../ui/feedback/badge';
import { useLocale } from '../../ui/locale-scope';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { getDocumentAppearance } from '../shared/document-appearance';

/** Splits a generated title into the document's name and the details that the person badge does not show. */
function splitTitle({ title, source, personName }: Document, language: Language) {
  const text = getText(title, language);
  if (source === 'manual' || title.userEdited[language]) return { name: text, details: '' };
  const [name = text, ...details] = splitDetails(text, language);
  return {
    name,
    details: joinDetails(
      details.filter((detail) => !isSamePerson(detail, personName)),
      language,
    ),
  };
}

export function DocumentHeading({ document }: { document: Document }) {
  const { t, language } = useLocale();
  const { name, details } = splitTitle(document, language);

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
        {name}
      </Text>
      {details !== '' && <Text variant="rowTitle">{details}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.sm },
});
