export { createAudioPlayer } from './adapters/audioPlayer';
export { launch } from './launch';
