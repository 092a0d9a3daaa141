export const themeNames = ['light', 'dark', 'highContrast'] as const;
export type ThemeName = (typeof themeNames)[number];

/** The modified Fitzgerald key. */
export const tileColours = [
  'yellow',
  'green',
  'blue',
  'orange',
  'pink',
  'purple',
  'red',
  'grey',
] as const;
export type TileColour = (typeof tileColours)[number];

/** A fill with the outline and the text that go on it. */
export interface Paint {
  fill: string;
  edge: string;
  ink: string;
}

export type Tone =
  'plain' | 'quiet' | 'bare' | 'primary' | 'soft' | 'current' | 'danger' | 'warning';

export interface Theme {
  dark: boolean;
  background: string;
  surface: string;
  divider: string;
  text: string;
  mutedText: string;
  accentText: string;
  errorText: string;
  /** Marks the control that scanning, dwell or Find points at. */
  highlight: string;
  scrim: string;
  /** Lies behind a picture, whose dark outline would vanish on a dark tile. */
  picturePlate: string | undefined;
  notice: Paint;
  tones: Record<Tone, Paint>;
  tiles: Record<TileColour, Paint>;
}

const paint = (fill: string, edge: string, ink: string): Paint => ({ fill, edge, ink });

const INK = '#17201f';
const WHITE = '#ffffff';
const BLACK = '#000000';
const MIST = '#eef4f2';
const CLEAR = 'transparent';

const light: Theme = {
  dark: false,
  background: '#f4f7f6',
  surface: WHITE,
  divider: '#cfd9d6',
  text: INK,
  mutedText: '#475653',
  accentText: '#046c4e',
  errorText: '#b01818',
  highlight: '#1d3fd8',
  scrim: 'rgba(11, 17, 17, 0.55)',
  picturePlate: undefined,
  notice: paint(INK, INK, WHITE),
  tones: {
    plain: paint(WHITE, '#7d8f8c', INK),
    quiet: paint('#e2e9e7', '#e2e9e7', INK),
    bare: paint(CLEAR, CLEAR, '#3a4846'),
    primary: paint('#047857', '#047857', WHITE),
    soft: paint('#d1fae5', '#d1fae5', '#065f46'),
    current: paint('#ecfdf5', '#047857', INK),
    danger: paint('#b91c1c', '#b91c1c', WHITE),
    warning: paint('#fff4d6', '#a87400', INK),
  },
  tiles: {
    yellow: paint('#fff3c2', '#a88100', INK),
    green: paint('#d9f4df', '#2b9048', INK),
    blue: paint('#dbeafe', '#2d6cc0', INK),
    orange: paint('#ffe5cc', '#c76a12', INK),
    pink: paint('#ffdfec', '#c2417d', INK),
    purple: paint('#e9e1ff', '#7152c7', INK),
    red: paint('#ffdedd', '#cc3333', INK),
    grey: paint(WHITE, '#6f807d', INK),
  },
};

const dark: Theme = {
  dark: true,
  background: '#0f1716',
  surface: '#1a2423',
  divider: '#33413f',
  text: MIST,
  mutedText: '#b0bfbc',
  accentText: '#6ee7b7',
  errorText: '#fca5a5',
  highlight: '#ffe14d',
  scrim: 'rgba(0, 0, 0, 0.7)',
  picturePlate: '#dfe7e5',
  notice: paint(MIST, MIST, INK),
  tones: {
    plain: paint('#1a2423', '#6f807d', MIST),
    quiet: paint('#293634', '#293634', MIST),
    bare: paint(CLEAR, CLEAR, '#c6d3d0'),
    primary: paint('#34d399', '#34d399', '#052e21'),
    soft: paint('#0b4534', '#0b4534', '#a7f3d0'),
    current: paint('#0d2f26', '#34d399', MIST),
    danger: paint('#c62828', '#c62828', WHITE),
    warning: paint('#3a2f0e', '#e0b32e', MIST),
  },
  tiles: {
    yellow: paint('#3d3510', '#dcb82f', MIST),
    green: paint('#143a24', '#4cc373', MIST),
    blue: paint('#152f52', '#69a6f5', MIST),
    orange: paint('#452a10', '#ee9a4a', MIST),
    pink: paint('#471c31', '#ee82b3', MIST),
    purple: paint('#2f2454', '#a992f2', MIST),
    red: paint('#4b1b1b', '#f27878', MIST),
    grey: paint('#232f2d', '#93a4a1', MIST),
  },
};

const highContrast: Theme = {
  dark: true,
  background: BLACK,
  surface: BLACK,
  divider: WHITE,
  text: WHITE,
  mutedText: WHITE,
  accentText: '#5dffbf',
  errorText: '#ffb3b3',
  highlight: '#ffff00',
  scrim: 'rgba(0, 0, 0, 0.88)',
  picturePlate: WHITE,
  notice: paint(WHITE, BLACK, BLACK),
  tones: {
    plain: paint(BLACK, WHITE, WHITE),
    quiet: paint(BLACK, '#b8b8b8', WHITE),
    bare: paint(CLEAR, CLEAR, WHITE),
    primary: paint('#5dffbf', '#5dffbf', BLACK),
    soft: paint(WHITE, WHITE, BLACK),
    current: paint('#003d28', '#5dffbf', WHITE),
    danger: paint('#a00000', WHITE, WHITE),
    warning: paint(BLACK, '#ffe600', WHITE),
  },
  tiles: {
    yellow: paint(BLACK, '#ffe600', WHITE),
    green: paint(BLACK, '#4dff88', WHITE),
    blue: paint(BLACK, '#70baff', WHITE),
    orange: paint(BLACK, '#ffa64d', WHITE),
    pink: paint(BLACK, '#ff8fc7', WHITE),
    purple: paint(BLACK, '#c2a8ff', WHITE),
    red: paint(BLACK, '#ff7070', WHITE),
    grey: paint(BLACK, WHITE, WHITE),
  },
};

export const themes: Record<ThemeName, Theme> = { light, dark, highContrast };
