import { systemClock, type Host } from '@vireo/mobile/host';
import { askBeforeClosing } from './adapters/askBeforeClosing';
import { createAudioPlayer } from './adapters/audioPlayer';
import { documents } from './adapters/documents';
import { drawings } from './adapters/drawings';
import { files } from './adapters/files';
import { handsFree } from './adapters/handsFree';
import { keepAwake } from './adapters/keepAwake';
import { ownerCheck } from './adapters/ownerCheck';
import { packs } from './adapters/packs';
import { photos } from './adapters/photos';
import { revealCaret } from './adapters/revealCaret';
import { sharing } from './adapters/sharing';
import { tokenStore } from './adapters/tokenStore';
import { createVoices } from './adapters/voices';
import type { DatabaseAccess } from './database/claim';

const USUAL_FONT_PX = 16;

export function createBrowserHost(database: DatabaseAccess): Host {
  return {
    ...database,
    files,
    documents,
    packs,
    voices: createVoices(window.speechSynthesis),
    audio: createAudioPlayer(),
    drawings,
    photos,
    handsFree,
    clock: systemClock,
    sharing,
    ownerCheck,
    languageTags: navigator.languages,
    prefersDark: matchMedia('(prefers-color-scheme: dark)').matches,
    textScale: parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX,
    randomBytes: count => crypto.getRandomValues(new Uint8Array(count)),
    hapticTap: () => navigator.vibrate?.(10),
    keepAwake,
    askBeforeClosing,
    revealCaret,
    serverUrl: import.meta.env.VIREO_SERVER_URL || undefined,
    network: { isOnline: () => navigator.onLine },
    tokenStore,
  };
}
