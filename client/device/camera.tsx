import { Camera as ExpoCamera, CameraView } from "expo-camera";
import { Linking, StyleSheet } from "react-native";
import type { Camera } from "@/ports";

export const camera: Camera = {
  hasAccess: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
  requestAccess: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  Viewfinder: ({ onCode, onFailure }) => (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onFailure}
    />
  ),
};
