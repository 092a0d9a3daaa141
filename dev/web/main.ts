import { launch } from '@vireo/web';
import { withEspeak } from './espeakVoice';

launch(host => ({ ...host, voices: withEspeak(host.voices) }));
