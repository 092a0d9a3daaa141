export const keyboard = {
  message: 'Message',
  hint: 'Type to talk',
  noSuggestion: 'No suggestion',
  space: 'space',
  shift: 'Shift',
  shiftLocked: 'Shift, all capitals',
  left: 'Move left',
  right: 'Move right',
  letters: 'abc',
  otherKeys: '{{keys}}, more keys',
  systemKeys: 'System keyboard',
  ownKeys: "Use Vireo's keys",
  // Chinese and Japanese are typed as a reading, which is then converted to characters or kept.
  convert: 'Convert',
  keep: 'Keep',
  more: 'More',
  moreWords: 'More words',
} as const;

export const keyboardSettings = {
  title: 'Typing and prediction',
  hint: 'Key order, suggested words and learned words',
  keyOrder: 'Key order',
  standard: { hint: 'As on a computer or a phone.' },
  alphabetical: { label: 'Alphabetical', hint: 'Easy to search, with wider keys on a phone.' },
  frequency: { label: 'Most used first', hint: 'The fewest steps for switch scanning.' },
  suggestions: 'Suggested words',
  fitScreen: { label: 'Fit to the screen', hint: 'Shows more words where there is room.' },
  chipCount: 'Words shown',
  learning: 'Learning',
  remember: {
    label: 'Remember what is said',
    hint: 'Improves suggestions and counts words for Insights. It all stays on this device.',
  },
  packFailed:
    'The full word list could not be loaded, so only board words and learned words are suggested. Open Vireo again while online, or update it.',
} as const;

export const learnedWords = {
  title: 'Learned words',
  hint: 'See them, and forget one or all',
  search: 'Search learned words',
  noMatch: 'No learned word matches that.',
  said_one: 'Said {{count, number}} time',
  said_other: 'Said {{count, number}} times',
  forget: 'Forget',
  forgetWord: 'Forget {{word}}',
  oneQuestion: 'Forget “{{word}}”?',
  oneBody: 'Learned sentences with this word go too. A common word may still be suggested.',
  forgetAll: 'Forget all words',
  allQuestion: 'Forget all learned words?',
  allBody: 'This covers every language and cannot be undone. Tiles and saved phrases stay.',
  empty: 'No words learned yet',
  emptyAdvice:
    'Vireo learns from messages as they are spoken. It never learns numbers, or a message with a Safety word in it.',
  failed: 'The learned words could not be read',
  failedAdvice: 'Nothing was erased. Restart Vireo to try again.',
} as const;
