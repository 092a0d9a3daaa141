import type * as Tflite from 'react-native-fast-tflite';
import type { CameraFrameOutput, Frame, VisionCamera } from 'react-native-vision-camera';
import type * as Resizing from 'react-native-vision-camera-resizer';
import type { provider } from 'react-native-vision-camera-worklets';
import type { FaceCamera, FaceLandmarks, FaceWatcher, InputFault } from '../host';
import { unpack, type BundledAsset } from './assets';
import { faceIn, MODEL_SIDE, modelInput } from './blazeFace';

interface Libraries {
  camera: typeof VisionCamera;
  threads: typeof provider;
  resizing: Pick<typeof Resizing, 'createResizer' | 'isResizerAvailable'>;
  tflite: Pick<typeof Tflite, 'loadTensorflowModel'>;
  /** From react-native-worklets. */
  scheduleOnRN(onFrame: FaceWatcher['onFrame'], face: FaceLandmarks | null): void;
  modelAsset: BundledAsset;
}

/** A worklet for the camera's thread. Only landmarks leave that thread, never a frame. */
async function createReader(
  { resizing, tflite, scheduleOnRN, modelAsset }: Libraries,
  onFrame: FaceWatcher['onFrame']
): Promise<(frame: Frame) => void> {
  // The library reads only URLs, and in an Android release an asset has none until it is unpacked.
  const model = await tflite.loadTensorflowModel({ url: await unpack(modelAsset) }, []);
  const resizer = await resizing.createResizer({
    width: MODEL_SIDE,
    height: MODEL_SIDE,
    channelOrder: 'rgb',
    dataType: 'float32',
    pixelLayout: 'interleaved',
    scaleMode: 'cover',
  });

  return frame => {
    'worklet';
    let resized: Resizing.GPUFrame | undefined;
    try {
      resized = resizer.resize(frame);
      const [regressors, scores] = model.runSync([modelInput(resized.getPixelBuffer())]);
      if (regressors && scores)
        scheduleOnRN(onFrame, faceIn(new Float32Array(regressors), new Float32Array(scores)));
    } finally {
      // The camera stalls once its few buffers are all held.
      resized?.dispose();
      frame.dispose();
    }
  };
}

const createOutput = (camera: typeof VisionCamera): CameraFrameOutput =>
  camera.createFrameOutput({
    targetResolution: { width: 480, height: 640 },
    pixelFormat: 'yuv',
    dropFramesWhileBusy: true,
    allowDeferredStart: false,
    enableCameraMatrixDelivery: false,
    // The resizer turns each frame upright on the GPU.
    enablePhysicalBufferRotation: false,
    enablePreviewSizedOutputBuffers: false,
  });

export function createFaceCamera(libraries: Libraries): FaceCamera {
  const { camera, threads, resizing } = libraries;
  return {
    async watch({ onFrame, until }) {
      const input = (await camera.createDeviceFactory()).getDefaultCamera('front');
      if (!input || !resizing.isResizerAvailable()) return 'unsupported';
      // Android pauses the app for any request, even a granted one, and a pause locks the PIN.
      const isAllowed = camera.cameraPermissionStatus === 'authorized';
      if (!isAllowed && !(await camera.requestCameraPermission())) return 'denied';

      const read = await createReader(libraries, onFrame);
      const session = await camera.createCameraSession(false);
      const output = createOutput(camera);
      const thread = threads.createRuntimeForThread(output.thread);
      const screen = camera.createOrientationManager('interface');
      let errors: { remove(): void } | undefined;
      const ended = new Promise<InputFault | null>(resolve => {
        errors = session.addOnErrorListener(() => resolve('failed'));
        void until.then(() => resolve(null));
      });

      try {
        thread.setOnFrameCallback(output, read);
        output.outputOrientation = screen.currentOrientation ?? 'up';
        screen.startOrientationUpdates(orientation => (output.outputOrientation = orientation));
        await session.configure([
          { input, outputs: [{ output, mirrorMode: 'off' }], constraints: [{ fps: 30 }] },
        ]);
        await session.start();
        return await ended;
      } finally {
        errors?.remove();
        screen.stopOrientationUpdates();
        thread.setOnFrameCallback(output, undefined);
        await session.stop();
      }
    },
  };
}
