import faceModel from '@mediapipe/face_detection/face_detection_short_range.tflite';
import { Asset } from 'expo-asset';
import { AppState, Keyboard, TextInput } from 'react-native';
import type { HandsFreeInputs } from '../host';
import { createFaceCamera } from './faceCamera';
import { createRecogniser } from './recogniser';
import { createSwitchKeys } from './switchKeys';
import type { System } from './system';

/** These libraries start native code as they load, so each waits until its mode is turned on. */
export const createHandsFree = (system: System): HandsFreeInputs => ({
  async switchKeys() {
    const { useKeyEventListener } = await import('expo-key-event');
    return createSwitchKeys(useKeyEventListener, { AppState, Keyboard, fields: TextInput.State });
  },
  async faceCamera() {
    return createFaceCamera({
      camera: (await import('react-native-vision-camera')).VisionCamera,
      threads: (await import('react-native-vision-camera-worklets')).provider,
      resizing: await import('react-native-vision-camera-resizer'),
      tflite: await import('react-native-fast-tflite'),
      scheduleOnRN: (await import('react-native-worklets')).scheduleOnRN,
      modelAsset: Asset.fromModule(faceModel),
    });
  },
  async recogniser() {
    const { ExpoSpeechRecognitionModule } = await import('expo-speech-recognition');
    return createRecogniser(ExpoSpeechRecognitionModule, system);
  },
});
