export interface Voice {
  id: string;
  /** Empty where the system has no name fit to show. */
  name: string;
  /** As the engine writes it: `en-US`, `en_us`, `yue-HK`. */
  language: string;
  /** False for a voice that sends its text away or is not installed. */
  local: boolean;
  /** The system's default, or a voice that it rates above the others. */
  preferred: boolean;
}

export interface Utterance {
  text: string;
  voice: Voice;
  /** From 0.5 to 2, where 1 is the voice's usual pace. */
  rate: number;
  onStart(): void;
}

export interface DeviceVoices {
  list(): Promise<Voice[]>;
  onListChange(listener: () => void): void;
  /** Resolves when the utterance ends or is stopped, and rejects if it fails. One at a time. */
  speak(utterance: Utterance): Promise<void>;
  stop(): void;
}

export interface AudioPlayer {
  /** Plays WAV or MP3 at its own pitch. Resolves when it ends or is stopped; rejects if broken. */
  play(clip: Uint8Array<ArrayBuffer>, rate: number): Promise<void>;
  stop(): void;
}

/** The device's media volume, from 0 to 1. */
export interface Volume {
  get(): Promise<number>;
  set(level: number): Promise<void>;
}
