import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { convertPhotoToJpeg, type LocalDocument } from './documents-photo';

export interface CameraHandle {
  /** Available after `onReady`. */
  takePhoto(): Promise<LocalDocument>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: () => void;
}

/** The back camera's viewfinder. It fills its parent. */
export function DeviceCamera({ ref, onReady, onError }: CameraProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called after CameraView unmounted');
      const { uri } = await cameraRef.current.takePictureAsync();
      return convertPhotoToJpeg(uri);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      // The app is locked to portrait, and a card is often photographed with the phone sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
