export interface ScreenText {
  [key: string]: string | ScreenText;
}

export type LoadText = () => Promise<{ default: ScreenText }>;
