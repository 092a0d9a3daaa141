import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  FirstRun: undefined;
  Elsewhere: undefined;
  Board: undefined;
  Phrases: undefined;
  Emergency: undefined;

  Caregiver: undefined;
  Settings: undefined;
  Language: undefined;
  Voice: undefined;
  Grid: undefined;
  Pin: undefined;
};

export type RouteName = keyof RouteParams;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
