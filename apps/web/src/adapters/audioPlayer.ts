import type { AudioPlayer } from '@vireo/mobile/host';

export function createAudioPlayer(): AudioPlayer {
  // One element for every clip: once a tap has played it, Safari lets it play without one.
  const element = new Audio();
  let end: (() => void) | undefined;

  function stop(): void {
    end?.();
    element.pause();
  }

  return {
    stop,
    play(clip, rate) {
      stop();
      const url = URL.createObjectURL(new Blob([clip]));
      return new Promise<void>((resolve, reject) => {
        end = resolve;
        element.onended = () => resolve();
        element.onerror = () => reject(new Error('The clip cannot be played'));
        element.src = url;
        element.playbackRate = rate;
        element.play().catch(reject);
      }).finally(() => URL.revokeObjectURL(url));
    },
  };
}
