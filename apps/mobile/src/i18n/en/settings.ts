export const firstRun = {
  step: 'Step {{step}} of {{steps}}',
  titles: {
    language: 'Welcome to Vireo',
    voice: 'Choose a voice',
    grid: 'Choose a grid size',
    pin: 'Set a caregiver PIN',
  },
  advice: {
    language:
      'Tap pictures or type, and Vireo speaks. It needs no account and no internet. Choose a language to begin.',
    voice: 'These voices work offline, so what is said stays on this device.',
    grid: 'Pick the most tiles that can be hit with ease. Words keep their places, so hands learn where they are.',
  },
  skip: 'Skip',
} as const;

export const caregiver = {
  settingsHint: 'Voice, grid, theme, touch and PIN',
} as const;

export const settings = {
  title: 'Settings',
  speech: 'Speech',
  language: 'Language',
  unreviewed: 'Native speakers have not yet reviewed the translations. You can change any tile.',
  languageFailed: '{{language}} could not be loaded. Connect to the internet and reopen Vireo.',
  speakerGender: { title: 'Words about the speaker', f: 'Feminine', m: 'Masculine' },
  voice: 'Voice',
  numberedVoice: 'Voice {{number}}',
  voiceHint: 'Choose who speaks',
  voiceSample: 'Hello, this is my voice.',
  hearSample: 'Hear a sample',
  otherVoices: 'Show voices for other languages',
  speechRate: { label: 'Speech rate', hint: '1× is the usual pace.' },
  times: '{{rate, number}}×',
  speakOnTap: { label: 'Speak on tap', hint: 'Says each word as it is chosen.' },
  board: 'Board',
  grid: 'Grid size',
  gridSize: '{{rows}}\u00a0×\u00a0{{cols}}',
  gridPreview: 'Preview of the {{rows}} by {{cols}} grid',
  rows: 'Rows',
  columns: 'Columns',
  tilesTooSmall: 'On this screen the tiles would be under {{size}} points, which is hard to hit.',
  gridMovesWords:
    'A new size moves words, and their places must be learned again. Going back to {{rows}}\u00a0×\u00a0{{cols}} puts them all back.',
  useGrid: 'Use this size',
  tileSpacing: { label: 'Tile spacing', hint: 'Wider gaps mean fewer wrong tiles.' },
  returnToCore: { label: 'Return to Core', hint: 'Goes back to Core after each word.' },
  boardSuggestions: { label: 'Suggest next words', hint: 'Shows likely words above the grid.' },
  showMatureWords: {
    label: 'Show adult words',
    hint: 'Swearing, alcohol and dating. Safety and body words are always shown.',
  },
  theme: 'Theme',
  themes: { light: 'Light', dark: 'Dark', highContrast: 'High contrast' },
  touch: 'Touch',
  holdMs: { label: 'Hold to select', hint: 'A touch counts once it is held this long.' },
  debounceMs: { label: 'Debounce', hint: 'Ignores another touch for this long after each one.' },
  haptics: { label: 'Vibrate on tap', hint: 'On devices that can.' },
  security: 'Security',
} as const;
