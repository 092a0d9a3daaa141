export const phrases = {
  saved: 'My phrases',
  none: 'No saved phrases yet',
  noneAdvice: 'Build a message and choose Save. It will be here, one tap from being spoken.',
} as const;
