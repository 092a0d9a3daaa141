import type * as MediaPipe from '@mediapipe/face_detection';
import { version } from '@mediapipe/face_detection/package.json';
import type { FaceLandmarks } from '@vireo/mobile/host';

/** The build puts the detector's files here, and the service worker reads this cache. */
const FOLDER = `${import.meta.env.BASE_URL}face-detector/${version}/`;
const CACHE = 'face-detector';

export type DetectFace = () => Promise<FaceLandmarks | null>;

/** The page keeps the files itself, since on a first visit no service worker sees its requests. */
async function keepOffline(files: readonly string[]): Promise<void> {
  const cache = await caches.open(CACHE);
  const kept = (await cache.keys()).map(({ url }) => new URL(url).pathname);
  await cache.addAll(files.map(file => FOLDER + file).filter(path => !kept.includes(path)));
  for (const path of kept) if (!path.startsWith(FOLDER)) await cache.delete(path);
}

/** MediaPipe evaluates strings, which the app's page forbids, so it runs in a frame of its own. */
export async function openDetector(
  frame: HTMLIFrameElement,
  stream: MediaStream
): Promise<DetectFace> {
  const files = new Set(['frame.html', 'face_detection.js']);
  await new Promise(resolve => {
    Object.assign(frame, { src: `${FOLDER}frame.html`, onload: resolve, inert: true });
    frame.ariaHidden = 'true';
    // Browsers stop playing a video that is not displayed.
    frame.style.cssText = 'position: fixed; top: 0; width: 1px; height: 1px; opacity: 0';
    document.body.append(frame);
  });

  const inside = frame.contentWindow as Window & typeof MediaPipe;
  const video = inside.document.createElement('video');
  inside.document.body.append(video);
  await Object.assign(video, { srcObject: stream, muted: true, playsInline: true }).play();

  const detector = new inside.FaceDetection({
    locateFile(file) {
      files.add(file);
      return FOLDER + file;
    },
  });
  let faces: MediaPipe.Detection[] = [];
  // This release aborts if it is also given `minDetectionConfidence`.
  detector.setOptions({ model: 'short' });
  detector.onResults(({ detections, image }) => {
    faces = detections;
    if ('close' in image) image.close();
  });

  const detect: DetectFace = async () => {
    await detector.send({ image: video });
    // The nearest face, so that someone who looks over the user's shoulder moves nothing.
    const [nearest] = [...faces].sort((a, b) => b.boundingBox.width - a.boundingBox.width);
    const [rightEye, leftEye, nose, mouth] = (nearest?.landmarks ?? []).map(({ x, y }) => ({
      x: x * video.videoWidth,
      y: y * video.videoHeight,
    }));
    return rightEye && leftEye && nose && mouth ? { rightEye, leftEye, nose, mouth } : null;
  };
  await detect();
  // On a full disk the detector still serves this visit.
  await Promise.allSettled([keepOffline([...files])]);
  return detect;
}
