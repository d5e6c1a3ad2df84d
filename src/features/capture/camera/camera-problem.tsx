import CameraOff from 'lucide-react-native/icons/camera-off';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../ui/controls/button';
import { EmptyState, EmptyStateIcon } from '../../../ui/feedback/empty-state';
import { DarkScreen } from '../../../ui/layout/dark-screen';
import { useLocale } from '../../../ui/locale-scope';
import type { CaptureFlow } from '../use-capture-flow';

interface CameraProblemProps {
  flow: CaptureFlow;
  problem: 'denied' | 'unavailable';
  action: { label: string; onPress: () => void };
}

export function CameraProblem({ flow, problem, action }: CameraProblemProps) {
  const { t } = useLocale();
  const footer = (
    <>
      <Button {...action} />
      <Button label={t('capture.camera.choosePhotos')} variant="secondary" onPress={flow.importPhotos} />
    </>
  );
  return (
    <DarkScreen title={t('capture.choices.scan')} onClose={flow.closeCamera} footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<EmptyStateIcon icon={CameraOff} tone="accent" />}
          title={t(`capture.camera.${problem}.title`)}
          message={t(`capture.camera.${problem}.message`)}
        />
      </ScrollView>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
