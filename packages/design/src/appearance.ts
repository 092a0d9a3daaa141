import { createContext, useContext } from 'react';
import { themes, type Theme } from './themes';

export interface Appearance {
  theme: Theme;
  /** The system's text size: 2 for 200%. */
  textScale: number;
  direction: 'ltr' | 'rtl';
}

export const AppearanceContext = createContext<Appearance>({
  theme: themes.light,
  textScale: 1,
  direction: 'ltr',
});

export const useAppearance = (): Appearance => useContext(AppearanceContext);

export const useTheme = (): Theme => useAppearance().theme;
