export const speech = {
  noVoice:
    'No voice is working, so words are only shown. A caregiver can fix this in Settings, under Voice.',
  unheard: 'This could not be spoken. A caregiver can install a voice: see Settings, under Voice.',
  installVoice:
    'This device has no offline voice for {{language}}. Download one in its settings: Accessibility, then Spoken Content on Apple devices, Text-to-speech on Android, or Speech on Windows. Until then, a message that cannot be spoken fills the screen.',
  allowanceUsed: 'Monthly natural-voice allowance used',
  shown: 'Message',
  flip: 'Flip',
} as const;

export const naturalVoice = {
  title: 'Natural voice',
  on: 'On',
  needsPlan: 'A natural voice needs a subscription. The device voice is always free.',
  lapsed: 'Saved speech still plays. Without a subscription, the device voice says anything new.',
  openAccount: 'Open Account',
  sent: {
    label: 'What is sent',
    hint: 'Each new word or message that is spoken goes to the Vireo server, which turns it into sound. With Speak on tap, that includes each word as it is tapped or typed. The server counts the characters and keeps none of the words.',
  },
  neverSent: {
    label: 'What is never sent',
    hint: 'Medical notes, and anything typed but not spoken. Emergency phrases are sent only if you prepare them here.',
  },
  kept: {
    label: 'What this device keeps',
    hint: 'The sound is saved, so saying it again is free and works offline. A message with a Safety or private body word is not saved, nor is anything while “Don’t remember” is on.',
  },
  use: 'Use a natural voice',
  useHint: 'If it is slow or out of reach, the device voice speaks instead.',
  voices: 'Voices for {{language}}',
  pickOne: 'Pick a voice. Nothing is sent until you do.',
  withdrawn:
    'The chosen voice is no longer offered. Its saved speech plays until you pick another.',
  none: 'There is no natural voice for {{language}} yet, so the device voice speaks.',
  notListed:
    'The voices could not be listed. Check the internet connection, then open this page again.',
  sample_one: 'Hear a sample ({{count, number}} character)',
  sample_other: 'Hear a sample ({{count, number}} characters)',
  saved: 'Saved speech',
  essentials: 'Emergency phrases and Core words',
  prepareHint: 'Prepare them now, and they play at once in this voice, even offline.',
  prepare_one: 'Prepare ({{count, number}} character)',
  prepare_other: 'Prepare ({{count, number}} characters)',
  preparing: 'Preparing: {{done, number}} of {{total, number}}',
  prepared: 'Ready. They play at once in this voice, even offline.',
  size: '{{used, number}} MB of {{limit, number}} MB',
  sizeHint: 'When it is full, what was said longest ago makes room. Emergency phrases stay.',
  delete: 'Delete saved speech',
  deleteQuestion: 'Delete all saved speech?',
  deleteAdvice:
    'Boards and phrases stay. Making the sound again needs a subscription and uses its allowance.',
} as const;
