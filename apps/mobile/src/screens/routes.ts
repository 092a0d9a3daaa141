import type { ComponentType } from 'react';
import type { Host } from '../host';
import BoardScreen from './BoardScreen';
import ElsewhereScreen from './ElsewhereScreen';
import EmergencyScreen from './EmergencyScreen';
import { lazyScreen, preload } from './lazyScreen';
import type { RouteName, ScreenProps } from './routeParams';

type Routes = { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };

/** The Board and Emergency come with the app's first chunk, so neither can fail to load. */
export const openRoutes: Routes = {
  FirstRun: lazyScreen(() => import('./FirstRunScreen')),
  Elsewhere: ElsewhereScreen,
  Board: BoardScreen,
  Keyboard: lazyScreen(() => import('./KeyboardScreen')),
  Phrases: lazyScreen(() => import('./PhrasesScreen')),
  Schedule: lazyScreen(() => import('./ScheduleScreen')),
  Games: lazyScreen(() => import('./GamesScreen')),
  Emergency: EmergencyScreen,
};

/** Behind the PIN. */
export const caregiverRoutes: Routes = {
  Caregiver: lazyScreen(() => import('./CaregiverScreen')),
  PhraseFolders: lazyScreen(() => import('./PhraseFoldersScreen')),
  PhraseFolder: lazyScreen(() => import('./PhraseFolderScreen')),
  PhraseFolderEdit: lazyScreen(() => import('./PhraseFolderEditScreen')),
  PhraseEdit: lazyScreen(() => import('./PhraseEditScreen')),
  ScheduleList: lazyScreen(() => import('./ScheduleListScreen')),
  ScheduleEdit: lazyScreen(() => import('./ScheduleEditScreen')),
  EmergencySetup: lazyScreen(() => import('./EmergencySetupScreen')),
  EmergencyCard: lazyScreen(() => import('./EmergencyCardScreen')),
  EmergencyMessage: lazyScreen(() => import('./EmergencyMessageScreen')),
  Vocabulary: lazyScreen(() => import('./VocabularyScreen')),
  VocabularyRestore: lazyScreen(() => import('./VocabularyRestoreScreen')),
  Tile: lazyScreen(() => import('./TileScreen')),
  CategoryList: lazyScreen(() => import('./CategoryListScreen')),
  Category: lazyScreen(() => import('./CategoryScreen')),
  Notes: lazyScreen(() => import('./NotesScreen')),
  Note: lazyScreen(() => import('./NoteScreen')),
  Insights: lazyScreen(() => import('./InsightsScreen')),
  Backup: lazyScreen(() => import('./BackupScreen')),
  Settings: lazyScreen(() => import('./SettingsScreen')),
  Language: lazyScreen(() => import('./LanguageScreen')),
  Voice: lazyScreen(() => import('./VoiceScreen')),
  KeyboardSettings: lazyScreen(() => import('./KeyboardSettingsScreen')),
  LearnedWords: lazyScreen(() => import('./LearnedWordsScreen')),
  Grid: lazyScreen(() => import('./GridScreen')),
  HandsFree: lazyScreen(() => import('./HandsFreeScreen')),
  HandsFreePractice: lazyScreen(() => import('./HandsFreePracticeScreen')),
  Pin: lazyScreen(() => import('./PinScreen')),
  Credits: lazyScreen(() => import('./CreditsScreen')),
  Licences: lazyScreen(() => import('./LicencesScreen')),
  Account: lazyScreen(() => import('./AccountScreen')),
  SignIn: lazyScreen(() => import('./SignInScreen')),
  NaturalVoice: lazyScreen(() => import('./NaturalVoiceScreen')),
};

/** Those one tap from the Board. Most days nobody opens the rest. */
export const preloadScreens = (host: Host): Promise<void> =>
  preload(host, [...Object.values(openRoutes), caregiverRoutes.Caregiver]);

export const preloadCaregiverScreens = (host: Host): Promise<void> =>
  preload(host, Object.values(caregiverRoutes));
