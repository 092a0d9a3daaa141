import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  FirstRun: undefined;
  Elsewhere: undefined;
  Board: undefined;
  Keyboard: undefined;
  Phrases: undefined;
  Schedule: undefined;
  Games: undefined;
  Emergency: undefined;

  Caregiver: undefined;
  PhraseFolders: undefined;
  PhraseFolder: { folderId: string };
  PhraseFolderEdit: { folderId: string };
  PhraseEdit: { folderId?: string; phraseId?: string };
  ScheduleList: undefined;
  ScheduleEdit: { scheduleId?: string };
  EmergencySetup: undefined;
  EmergencyCard: undefined;
  EmergencyMessage: { messageId?: string };
  Vocabulary: undefined;
  VocabularyRestore: undefined;
  Tile: { categoryId: string; slot: number };
  CategoryList: undefined;
  Category: { id?: string };
  Notes: undefined;
  Note: { noteId?: string };
  Insights: undefined;
  Backup: undefined;
  Settings: undefined;
  Language: undefined;
  Voice: undefined;
  KeyboardSettings: undefined;
  LearnedWords: undefined;
  Grid: undefined;
  HandsFree: undefined;
  HandsFreePractice: undefined;
  Pin: undefined;
  Credits: undefined;
  Licences: undefined;
  Account: undefined;
  SignIn: undefined;
  NaturalVoice: undefined;
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
