import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/tokens';
import { CheckMark } from './check-mark';
import { describeListItem } from './describe-list-item';
import { DocumentBadge } from './document-badge';
import { DocumentThumbnail } from './document-thumbnail';
import { type DocumentItemProps, DocumentTouchable } from './document-touchable';

export function DocumentTile({ item, isChecked, ...touchableProps }: DocumentItemProps) {
  const { language } = useLocale();
  const { title, subtitle } = describeListItem(item, language);
  return (
    <DocumentTouchable {...touchableProps} isChecked={isChecked} style={styles.tile}>
      <DocumentThumbnail item={item} />
      <View style={styles.text}>
        <Text variant="label" weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <View style={styles.badge}>
        <DocumentBadge item={item} />
      </View>
      {isChecked !== undefined && <CheckMark isChecked={isChecked} style={styles.checkMark} />}
    </DocumentTouchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  text: { flexGrow: 1, padding: SPACING.md, paddingBottom: SPACING.sm },
  badge: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  checkMark: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
});
