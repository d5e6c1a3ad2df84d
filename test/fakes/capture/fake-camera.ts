import { useEffect, useImperativeHandle } from 'react';

import type { InMemoryFileSystem } from '../../../dev/files/in-memory-file-system';
import type { Camera, ViewfinderProps } from '../../../src/services/capture/camera';
import { writeFakeImage } from './fake-image';

interface FakeCamera extends Camera {
  isAccessGranted: boolean;
  isAvailable: boolean;
  isTorchOn: boolean;
}

/** Takes 48-megapixel photos named "shot 1", "shot 2" and so on. */
export function createFakeCamera(fileSystem: InMemoryFileSystem): FakeCamera {
  let photoCount = 0;

  async function takePhoto(): Promise<string> {
    photoCount += 1;
    return writeFakeImage(fileSystem, { name: `shot ${photoCount}`, width: 6000, height: 8000 }).uri;
  }

  function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      camera.isTorchOn = isTorchOn;
      if (camera.isAvailable) onReady();
      else onError();
    }, [isTorchOn, onReady, onError]);
    return null;
  }

  const camera: FakeCamera = {
    isAccessGranted: true,
    isAvailable: true,
    isTorchOn: false,
    requestAccess: async () => camera.isAccessGranted,
    hasAccess: async () => camera.isAccessGranted,
    Viewfinder,
  };
  return camera;
}
