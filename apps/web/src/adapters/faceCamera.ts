import { LATE, within, type FaceCamera, type InputFault } from '@vireo/mobile/host';
import { openDetector } from './faceDetector';

const VIDEO = { facingMode: 'user', width: 640, height: 480, frameRate: 30 };
const FRAME_MS = 1000 / VIDEO.frameRate;
/** MediaPipe waits for ever for a file that fails to arrive. */
const LOAD_TIMEOUT_MS = 120_000;

const FAULTS: Partial<Record<string, InputFault>> = {
  NotAllowedError: 'denied',
  NotFoundError: 'unsupported',
};

const canDetect = (): boolean =>
  'mediaDevices' in navigator && document.createElement('canvas').getContext('webgl') !== null;

export const faceCamera: FaceCamera = {
  async watch({ onFrame, until }) {
    if (!canDetect()) return 'unsupported';
    const frame = document.createElement('iframe');
    let stream: MediaStream | undefined;

    async function follow(camera: MediaStream): Promise<InputFault> {
      const detect = await within(LOAD_TIMEOUT_MS, openDetector(frame, camera));
      while (detect !== LATE && camera.active) {
        const startedAt = performance.now();
        onFrame(document.hidden ? null : await detect());
        // The detector shares the app's thread, and leaves it at least half of the time.
        const spent = performance.now() - startedAt;
        await new Promise(resolve => setTimeout(resolve, Math.max(spent, FRAME_MS - spent)));
      }
      return 'failed';
    }

    try {
      stream = await navigator.mediaDevices.getUserMedia({ video: VIDEO });
      return await Promise.race([follow(stream), until.then(() => null)]);
    } catch (error) {
      return (error instanceof DOMException && FAULTS[error.name]) || 'failed';
    } finally {
      stream?.getTracks().forEach(track => track.stop());
      frame.remove();
    }
  },
};
