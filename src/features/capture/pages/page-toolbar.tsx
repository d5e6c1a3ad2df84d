import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/icon';
import { Card } from '../../../ui/layout/card';
import { useLocale } from '../../../ui/locale-scope';
import { Text } from '../../../ui/text';
import { type ColorName, SPACING } from '../../../ui/theme/tokens';
import type { CapturedPage } from '../../../use-cases/capture/captured-page';
import type { CaptureFlow } from '../use-capture-flow';

interface ToolButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  onPress: () => void;
}

function ToolButton({ icon, label, color, onPress }: ToolButtonProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} size={22} color={color} />
      <Text variant="badge" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface PageToolbarProps {
  flow: CaptureFlow;
  page: CapturedPage;
  onRemove: () => void;
}

export function PageToolbar({ flow, page, onRemove }: PageToolbarProps) {
  const { t } = useLocale();
  return (
    <Card style={styles.toolbar}>
      <ToolButton icon={Scan} label={t('capture.pages.corners')} onPress={() => flow.editCorners(page)} />
      {page.source === 'camera' ? (
        <ToolButton icon={Camera} label={t('capture.pages.retake')} onPress={() => flow.retakePage(page)} />
      ) : (
        <ToolButton icon={Crop} label={t('capture.pages.crop')} onPress={() => flow.cropPage(page)} />
      )}
      <ToolButton icon={RotateCw} label={t('capture.pages.rotate')} onPress={() => flow.rotatePage(page)} />
      <ToolButton icon={Trash} label={t('capture.pages.remove')} color="danger" onPress={onRemove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap' },
  button: {
    flexGrow: 1,
    minWidth: '24%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
