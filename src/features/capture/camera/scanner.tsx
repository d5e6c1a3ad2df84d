import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_PAGE_COUNT } from '../../../domain/document';
import type { Translate } from '../../../i18n/translator';
import type { ViewfinderHandle } from '../../../services/capture/camera';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { DarkScreen } from '../../../ui/layout/dark-screen';
import { useLocale } from '../../../ui/locale-scope';
import { SPACING } from '../../../ui/theme/tokens';
import { useServices } from '../../shared/services-context';
import type { CaptureFlow } from '../use-capture-flow';
import { PageStrip } from './page-strip';
import { ShutterButton } from './shutter-button';
import { ViewfinderFrame } from './viewfinder-frame';

function getTitle({ pages, retakenPage }: CaptureFlow, t: Translate): string {
  if (retakenPage) return t('capture.camera.retakeTitle', { number: pages.indexOf(retakenPage) + 1 });
  return pages.length > 0 ? t('common.pageCount', { count: pages.length }) : t('capture.choices.scan');
}

interface ScannerProps {
  flow: CaptureFlow;
  /** False while the system's prompt is open. */
  hasAccess: boolean;
  onError: () => void;
}

/** The viewfinder with its controls. */
export function Scanner({ flow, hasAccess, onError }: ScannerProps) {
  const { camera } = useServices();
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const canFinish = flow.pages.length > 0 && !flow.retakenPage;
  const isAtLimit = flow.isFull && !flow.retakenPage;

  function takePhoto(): void {
    if (viewfinderRef.current) flow.takePhoto(viewfinderRef.current);
  }

  const torchButton = (
    <IconButton
      icon={isTorchOn ? Flashlight : FlashlightOff}
      label={t(isTorchOn ? 'capture.camera.torchOff' : 'capture.camera.torchOn')}
      variant={isTorchOn ? 'primary' : 'surface'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  const footer = (
    <>
      {canFinish && <PageStrip pages={flow.pages} onPress={flow.closeCamera} />}
      <View style={styles.controls}>
        <View style={styles.side}>
          {!flow.retakenPage && (
            <IconButton icon={Images} label={t('capture.camera.choosePhotos')} onPress={flow.importPhotos} />
          )}
        </View>
        <ShutterButton isBusy={flow.isBusy} disabled={!isReady} onPress={takePhoto} />
        <View style={styles.side}>
          {canFinish && <Button label={t('common.actions.done')} isCompact onPress={flow.finish} />}
        </View>
      </View>
    </>
  );

  return (
    <DarkScreen
      title={getTitle(flow, t)}
      onClose={flow.closeCamera}
      headerAction={torchButton}
      footer={footer}
    >
      <ViewfinderFrame
        hint={
          isAtLimit
            ? t('capture.camera.limitHint', { maxPageCount: MAX_PAGE_COUNT })
            : t('capture.camera.hint')
        }
      >
        {hasAccess && isFocused && (
          <camera.Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn && !flow.editedPage}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
        )}
      </ViewfinderFrame>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.sm },
  side: { flex: 1, alignItems: 'center' },
});
