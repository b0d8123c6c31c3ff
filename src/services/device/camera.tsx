import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { Camera, ScannerViewProps } from '../types';

function ScannerView({ isTorchOn, onScan, onMountError }: Readonly<ScannerViewProps>) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onMountError}
    />
  );
}

export const deviceCamera: Camera = {
  ScannerView,
  getPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).status,
};
