import { Camera as CameraPermissions, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, ViewfinderProps } from '../../services/capture/camera';
import { detectFullStorage } from '../files/detect-full-storage';

const PHOTO_QUALITY = 0.95;

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called after the viewfinder unmounted');
      try {
        const { uri } = await cameraRef.current.takePictureAsync({
          quality: PHOTO_QUALITY,
          shutterSound: false,
        });
        return uri;
      } catch (error) {
        throw detectFullStorage(error);
      }
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const platformCamera: Camera = {
  requestAccess: async () => (await CameraPermissions.requestCameraPermissionsAsync()).granted,
  hasAccess: async () => (await CameraPermissions.getCameraPermissionsAsync()).granted,
  Viewfinder,
};
