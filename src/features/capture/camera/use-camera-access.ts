import { useEffect, useState } from 'react';

import { useServices } from '../../shared/services-context';

/** Requests camera access once, and reads it again on each return from the system settings. Null until answered. */
export function useCameraAccess(): boolean | null {
  const { camera, lifecycle, logger } = useServices();
  const [hasAccess, setHasAccess] = useState<boolean | null>(null);

  useEffect(() => {
    function applyAnswer(answer: Promise<boolean>): void {
      answer.then(setHasAccess, (error: unknown) => {
        logger.logError('useCameraAccess', error);
        setHasAccess(false);
      });
    }
    const request = camera.requestAccess();
    applyAnswer(request);
    // The system's prompt also ends with a return to the foreground, so the read waits for the request.
    return lifecycle.subscribe((state) => {
      if (state === 'active') applyAnswer(request.then(camera.hasAccess));
    });
  }, [camera, lifecycle, logger]);

  return hasAccess;
}
