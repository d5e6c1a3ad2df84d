import Camera from 'lucide-react-native/icons/camera';
import Crop from 'lucide-react-native/icons/crop';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { ToolbarButton } from '../../../ui/controls/toolbar-button';
import { Card } from '../../../ui/layout/card';
import { useLocale } from '../../../ui/locale-scope';
import type { CapturedPage } from '../../../use-cases/capture/captured-page';
import type { CaptureFlow } from '../use-capture-flow';

interface PageToolbarProps {
  flow: CaptureFlow;
  page: CapturedPage;
  onRemove: () => void;
}

export function PageToolbar({ flow, page, onRemove }: PageToolbarProps) {
  const { t } = useLocale();
  return (
    <Card role="toolbar" style={styles.toolbar}>
      <ToolbarButton icon={Scan} label={t('capture.pages.corners')} onPress={() => flow.editCorners(page)} />
      {page.source === 'camera' ? (
        <ToolbarButton
          icon={Camera}
          label={t('capture.pages.retake')}
          onPress={() => flow.retakePage(page)}
        />
      ) : (
        <ToolbarButton icon={Crop} label={t('capture.pages.crop')} onPress={() => flow.cropPage(page)} />
      )}
      <ToolbarButton
        icon={RotateCw}
        label={t('capture.pages.rotate')}
        onPress={() => flow.rotatePage(page)}
      />
      <ToolbarButton icon={Trash} label={t('capture.pages.remove')} color="danger" onPress={onRemove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
});
