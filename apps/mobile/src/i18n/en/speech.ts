export const speech = {
  noVoice:
    'No voice is working, so words are only shown. A caregiver can fix this in Settings, under Voice.',
  unheard: 'This could not be spoken. A caregiver can install a voice: see Settings, under Voice.',
  installVoice:
    'This device has no offline voice for {{language}}. Download one in its settings: Accessibility, then Spoken Content on Apple devices, Text-to-speech on Android, or Speech on Windows. Until then, a message that cannot be spoken fills the screen.',
  shown: 'Message',
  flip: 'Flip',
} as const;
