import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Import from 'lucide-react-native/icons/import';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Lock from 'lucide-react-native/icons/lock';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { Note } from '../../../ui/feedback/note';
import { IconTile } from '../../../ui/icon-tile';
import { Card } from '../../../ui/layout/card';
import { LargeHeader } from '../../../ui/layout/headers';
import { ListRow } from '../../../ui/layout/list-row';
import { ScrollScreen } from '../../../ui/layout/screen';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/tokens';
import { useColors } from '../../../ui/theme/use-colors';
import { goBack } from '../../shared/go-back';
import type { CaptureFlow } from '../use-capture-flow';
import { ScanIllustration } from './scan-illustration';

export function ChoicesStep({ flow, isAddingPages }: { flow: CaptureFlow; isAddingPages: boolean }) {
  const colors = useColors();
  const { t } = useLocale();
  const header = (
    <LargeHeader title={t(isAddingPages ? 'capture.choices.addPagesTitle' : 'capture.choices.title')}>
      <IconButton icon={X} label={t('common.actions.close')} onPress={goBack} />
    </LargeHeader>
  );

  return (
    <ScrollScreen header={header}>
      <Card style={[styles.scanCard, { backgroundColor: colors.accentTint }]}>
        <View style={styles.scanSummary}>
          <ScanIllustration />
          <Text centered style={styles.scanHint}>
            {t('capture.choices.scanHint')}
          </Text>
        </View>
        <Button label={t('capture.choices.scan')} icon={ScanLine} onPress={flow.openCamera} />
      </Card>
      <Card>
        <ListRow
          title={t('capture.choices.import')}
          subtitle={isAddingPages ? undefined : t('capture.choices.importHint')}
          leading={<IconTile icon={Import} tone="blue" />}
        />
        <View style={styles.importButtons}>
          <Button
            label={t('capture.choices.photos')}
            icon={Images}
            variant="neutral"
            onPress={flow.importPhotos}
            style={styles.importButton}
          />
          <Button
            label={t('capture.choices.pdf')}
            icon={FileText}
            variant="neutral"
            onPress={flow.importPdf}
            style={styles.importButton}
          />
        </View>
      </Card>
      {!isAddingPages && (
        <Card>
          <ListRow
            title={t('capture.choices.manual')}
            subtitle={t('capture.choices.manualHint')}
            leading={<IconTile icon={Keyboard} tone="violet" />}
            onPress={() => router.replace('/document/new')}
          />
        </Card>
      )}
      <Note icon={Lock} message={t('capture.choices.privacy')} centered />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  scanCard: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  scanSummary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  scanHint: { maxWidth: 240 },
  importButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: 0,
  },
  importButton: { flexGrow: 1, minWidth: '48%' },
});
