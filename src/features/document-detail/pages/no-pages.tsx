import { StyleSheet, View } from 'react-native';

import type { Document } from '../../../domain/document';
import { Touchable } from '../../../ui/controls/touchable';
import { IconTile } from '../../../ui/icon-tile';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';
import { useCapture } from '../../capture/use-capture';
import { getDocumentAppearance } from '../../shared/document-appearance';

/** Takes the place of the carousel for a document that was typed in. */
export function NoPages({ document }: { document: Document }) {
  const colors = useColors();
  const { t } = useLocale();
  const { addPages } = useCapture();
  return (
    <Touchable onPress={() => addPages(document.id)} style={[styles.panel, { borderColor: colors.border }]}>
      <IconTile {...getDocumentAppearance(document)} size={64} />
      <View style={styles.text}>
        <Text color="textSecondary">{t('document.pages.none')}</Text>
        <Text variant="rowTitle" color="accent">
          {t('document.pages.add')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    marginBottom: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
  text: { flex: 1 },
});
