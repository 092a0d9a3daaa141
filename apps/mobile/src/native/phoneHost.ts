import NetInfo from '@react-native-community/netinfo';
import { bitmaps } from '@vireo/pictures/bitmaps';
import { requireNativeModule } from 'expo';
import { Asset } from 'expo-asset';
import * as Clipboard from 'expo-clipboard';
import { getRandomValues } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Manipulator from 'expo-image-manipulator';
import * as KeepAwake from 'expo-keep-awake';
import * as LocalAuthentication from 'expo-local-authentication';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, AppState, BackHandler, Platform, Share } from 'react-native';
import { AudioContext } from 'react-native-audio-api';
import * as fs from 'react-native-fs';
import Haptics from 'react-native-haptic-feedback';
import * as picker from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import { Images } from 'react-native-nitro-image';
import { open } from 'react-native-nitro-sqlite';
import Tts from 'react-native-tts';
import { VisionCamera } from 'react-native-vision-camera';
import { VolumeManager } from 'react-native-volume-manager';
import * as WatchConnectivity from 'react-native-watch-connectivity';
import { systemClock, type Host } from '../host';
import { createAudioPlayer } from './audioPlayer';
import { openDatabase } from './database';
import { createDocuments } from './documents';
import { createBitmapReader } from './drawingFiles';
import { createDrawings } from './drawings';
import { createFiles } from './files';
import { createHandsFree } from './handsFree';
import { keepAwake } from './keepAwake';
import { createNetwork } from './network';
import { createOwnerCheck } from './ownerCheck';
import { packAssets } from './packAssets';
import { createPacks } from './packs';
import { createPhotos } from './photos';
import { followPickers } from './pickers';
import { createSharing } from './sharing';
import { createTokenStore } from './tokenStore';
import { createVoices } from './voices';
import { createVolume } from './volume';
import { appleLink, createWatch, wearLink, type WearModule } from './watch';

// The bundler writes the value in, from the build's environment.
declare const process: { env: { EXPO_PUBLIC_SERVER_URL?: string } };

export function createPhoneHost(): Host {
  const system = Platform.OS === 'ios' ? 'ios' : 'android';
  const photos = createPhotos({
    picker,
    camera: VisionCamera,
    manipulator: Manipulator,
    images: Images,
    fs,
  });
  const documents = createDocuments({ getDocumentAsync, Directory, File }, system);
  const watchLink =
    system === 'ios'
      ? appleLink(WatchConnectivity, fs)
      : wearLink(requireNativeModule<WearModule>('WearLink'));
  return {
    openDatabase: () => openDatabase(open, fs),
    files: createFiles(fs),
    packs: createPacks({ Asset, File }, packAssets),
    voices: createVoices(Tts, AppState, system),
    audio: createAudioPlayer(() => new AudioContext()),
    volume: createVolume(VolumeManager, system),
    drawings: createDrawings(
      Image,
      bitmaps,
      createBitmapReader({ images: Image, manipulator: Manipulator, File })
    ),
    ...followPickers({ photos, documents }, system),
    watch: createWatch(watchLink, AppState, photos.redraw),
    handsFree: createHandsFree(system),
    clock: systemClock,
    sharing: createSharing(Clipboard, Share),
    ownerCheck: createOwnerCheck(LocalAuthentication),
    languageTags: getLocales().map(locale => locale.languageTag),
    prefersDark: Appearance.getColorScheme() === 'dark',
    hourCycle: getCalendars()[0].uses24hourClock ? 'h23' : 'h12',
    // Expo counts from Sunday.
    firstWeekday: (getCalendars()[0].firstWeekday ?? 2) - 1 || 7,
    randomBytes: count => getRandomValues(new Uint8Array(count)),
    hapticTap: () => Haptics.trigger('impactLight'),
    keepAwake: () => void keepAwake(KeepAwake),
    onBack: listener => BackHandler.addEventListener('hardwareBackPress', listener),
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || undefined,
    network: createNetwork(NetInfo),
    tokenStore: createTokenStore(Keychain),
  };
}
