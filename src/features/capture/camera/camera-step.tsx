import { useState } from 'react';

import { useLocale } from '../../../ui/locale-scope';
import { useServices } from '../../shared/services-context';
import { useAction } from '../../shared/use-action';
import type { CaptureFlow } from '../use-capture-flow';
import { CameraProblem } from './camera-problem';
import { Scanner } from './scanner';
import { useCameraAccess } from './use-camera-access';

export function CameraStep({ flow }: { flow: CaptureFlow }) {
  const { device } = useServices();
  const { t } = useLocale();
  const hasAccess = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const openSettings = useAction(device.openSystemSettings);

  if (hasAccess === false) {
    const action = { label: t('common.actions.openSettings'), onPress: openSettings.run };
    return <CameraProblem flow={flow} problem="denied" action={action} />;
  }
  if (hasFailed) {
    const action = { label: t('common.actions.retry'), onPress: () => setHasFailed(false) };
    return <CameraProblem flow={flow} problem="unavailable" action={action} />;
  }
  return <Scanner flow={flow} hasAccess={hasAccess === true} onError={() => setHasFailed(true)} />;
}
