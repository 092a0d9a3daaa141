import { launch } from '@vireo/web';
import { createFakeBilling } from '../FakeBilling';
import { withEspeak } from './espeakVoice';

launch(host => ({
  ...host,
  voices: withEspeak(host.voices),
  billing: host.serverUrl === undefined ? undefined : createFakeBilling(host.serverUrl),
}));
