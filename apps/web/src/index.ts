export { createAudioPlayer } from './adapters/audioPlayer';
export { redraw } from './adapters/photos';
export { createVoices } from './adapters/voices';
export { launch } from './launch';
