import type { ComponentType } from 'react';

export type SwitchKey = 'space' | 'enter';

export interface SwitchKeysProps {
  /** Called once for each press, however long it is held. */
  onPress(key: SwitchKey): void;
  /** Leaves the keys to someone who is typing or working the page by keyboard. */
  shared: boolean;
}

/** Hears the switches for as long as it is mounted, and draws nothing. */
export type SwitchKeys = ComponentType<SwitchKeysProps>;

/** Why a camera or a microphone gives nothing. Only `failed` may pass by itself. */
export type InputFault = 'denied' | 'unsupported' | 'failed';

export interface Landmark {
  x: number;
  y: number;
}

/** Places in the camera's upright, unmirrored picture, in any one unit. */
export interface FaceLandmarks {
  rightEye: Landmark;
  leftEye: Landmark;
  nose: Landmark;
  mouth: Landmark;
}

export interface FaceWatcher {
  /** Called for each frame, with null when it shows no face. */
  onFrame(face: FaceLandmarks | null): void;
  /** Settles when the camera is no longer wanted. */
  until: Promise<void>;
}

export interface FaceCamera {
  /** Asks for the camera and watches. Settles once it is off again, with the fault if one ended it. */
  watch(watcher: FaceWatcher): Promise<InputFault | null>;
}

export type RecognitionFault = InputFault | 'notInstalled';

export interface Listening {
  locale: string;
  /** What is likely to be said. */
  hints: string[];
  /** The whole utterance so far, as its likeliest readings. */
  onHeard(readings: string[], isFinal: boolean): void;
}

/** Speech recognition that never leaves the device. Its `tags` are a language's `voiceTags`. */
export interface Recogniser {
  /** Finds a locale that the device can recognise by itself. It may ask for the microphone. */
  prepare(tags: readonly string[]): Promise<{ locale: string } | { fault: RecognitionFault }>;
  /** Has the system download a language that is `notInstalled`. */
  install(tags: readonly string[]): Promise<void>;
  /** Resolves after one utterance, a silence or `stop`. One at a time. */
  listen(listening: Listening): Promise<RecognitionFault | null>;
  stop(): void;
}

/** Each is loaded when its mode is turned on, so that touch pays for none of them. */
export interface HandsFreeInputs {
  switchKeys(): Promise<SwitchKeys>;
  faceCamera(): Promise<FaceCamera>;
  recogniser(): Promise<Recogniser>;
}

const RECOGNITION_FAULTS: Readonly<Record<string, RecognitionFault | null>> = {
  aborted: null,
  'no-speech': null,
  'speech-timeout': null,
  'not-allowed': 'denied',
  'service-not-allowed': 'unsupported',
  'language-not-supported': 'unsupported',
};

/** Reads a Web Speech error code, which the phone's library uses too. Silence is no fault. */
export function recognitionFault(code: string): RecognitionFault | null {
  const fault = RECOGNITION_FAULTS[code];
  return fault === undefined ? 'failed' : fault;
}
