import { describe, expect, it, vi } from 'vitest';
import { faceIn } from './blazeFace';
import { createFaceCamera } from './faceCamera';

/** The model's outputs, with a face centred `shift` pixels right of each anchor. */
function outputs(...faces: { anchor: number; width: number; shift?: number }[]) {
  const [regressors, scores] = [new Float32Array(896 * 16), new Float32Array(896).fill(-5)];
  for (const { anchor, width, shift: x = 0 } of faces) {
    scores[anchor] = 2;
    regressors.set([x, 0, width, width, x - 8, -8, x + 8, -8, x, 0, x, 10], anchor * 16);
  }
  return [regressors, scores] as const;
}

function phone({ granted = true, hasGpu = true, status = 'not-determined' } = {}) {
  const requestCameraPermission = vi.fn(async () => granted);
  const device = { running: false, held: 0, input: [], read: undefined, fail() {}, turn() {} };
  const output = { thread: {}, outputOrientation: 'up' };
  const buffer = (rest = {}) => ({ ...rest, held: ++device.held, dispose: () => device.held-- });
  const camera = createFaceCamera({
    camera: {
      createDeviceFactory: async () => ({ getDefaultCamera: position => ({ position }) }),
      cameraPermissionStatus: status,
      requestCameraPermission,
      createFrameOutput: () => output,
      createOrientationManager: () => ({
        startOrientationUpdates: listener => (device.turn = listener),
        stopOrientationUpdates() {},
      }),
      createCameraSession: async () => ({
        configure: async () => [],
        start: async () => (device.running = true),
        stop: async () => (device.running = false),
        addOnErrorListener(listener) {
          device.fail = listener;
          return { remove() {} };
        },
      }),
    },
    threads: {
      createRuntimeForThread: () => ({ setOnFrameCallback: (_, read) => (device.read = read) }),
    },
    resizing: {
      isResizerAvailable: () => hasGpu,
      createResizer: async () => ({
        resize: () => buffer({ getPixelBuffer: () => Float32Array.of(0, 0.5, 1).buffer }),
      }),
    },
    tflite: {
      // Android's loader takes a URL, which a release's bare resource name is not.
      loadTensorflowModel: async ({ url }) => ({
        source: new URL(url),
        runSync([input]) {
          device.input = [...new Float32Array(input)];
          return outputs({ anchor: 0, width: 30 }).map(values => values.buffer);
        },
      }),
    },
    scheduleOnRN: (task, face) => task(face),
    modelAsset: { downloadAsync: async () => ({ localUri: 'file:///cache/face.tflite' }) },
  });
  const faces = [];
  let stop;
  const until = new Promise(resolve => (stop = resolve));
  const ended = camera.watch({ onFrame: face => faces.push(face), until });
  const started = () => vi.waitUntil(() => device.running);
  const film = () => device.read(buffer());
  return { device, output, faces, stop, ended, started, film, requestCameraPermission };
}

describe("BlazeFace's outputs", () => {
  it('give no face when no anchor is sure', () => {
    expect(faceIn(...outputs())).toBeNull();
  });

  it('give the nearest face, averaged over the anchors that see it', () => {
    const coarse = (row: number, column: number) => 512 + (row * 8 + column) * 6;
    const seen = outputs(
      { anchor: 2, width: 20 },
      { anchor: coarse(3, 4), width: 60, shift: 6 },
      { anchor: coarse(3, 5) + 5, width: 58, shift: -6 }
    );
    expect(faceIn(...seen)).toEqual({
      rightEye: { x: 72, y: 48 },
      leftEye: { x: 88, y: 48 },
      nose: { x: 80, y: 56 },
      mouth: { x: 80, y: 66 },
    });
  });
});

describe("the phone's face camera", () => {
  it('does not ask again for a camera that it has', async () => {
    const { started, stop, requestCameraPermission } = phone({ status: 'authorized' });
    await started();
    stop();
    expect(requestCameraPermission).not.toHaveBeenCalled();
  });

  it('reads each frame, lets its buffers go, turns with the screen and stops', async () => {
    const { device, output, faces, film, started, stop, ended } = phone();
    await started();
    film();
    device.turn('left');
    expect(faces).toMatchObject([{ nose: { x: 4, y: 4 } }]);
    expect([device.input, device.held, output.outputOrientation]).toEqual([[-1, 0, 1], 0, 'left']);
    stop();
    expect([await ended, device.running, device.read]).toEqual([null, false, undefined]);
  });

  it('tells a refusal, a missing GPU and a broken session apart', async () => {
    const broken = phone();
    await broken.started();
    broken.device.fail();
    const all = [phone({ granted: false }), phone({ hasGpu: false }), broken];
    expect(await Promise.all(all.map(({ ended }) => ended))).toEqual([
      'denied',
      'unsupported',
      'failed',
    ]);
  });
});
