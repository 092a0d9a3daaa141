import { launch } from '@vireo/web';
import { createFakeBilling } from '../FakeBilling';
import { PREVIEW_QUERY } from '../watch/channel';
import { createPreviewLink } from '../watch/link';
import { withEspeak } from './espeakVoice';
import { withSimulatedInputs } from './simulatedInputs';
import { withThemeSwitch } from './themeSwitch';

if (location.search === PREVIEW_QUERY) void import('../watch/preview');
else
  launch(host =>
    withThemeSwitch({
      ...host,
      voices: withEspeak(host.voices),
      handsFree: withSimulatedInputs(host.handsFree),
      watch: createPreviewLink(),
      billing: host.serverUrl === undefined ? undefined : createFakeBilling(host.serverUrl),
    })
  );
