export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  next: 'Next',
  loading: 'Loading',
  off: 'Off',
  seconds: '{{seconds, number}} s',
  previous: 'Back',
  previousPage: 'Back a page',
  page: 'Page {{page}}/{{pages}}',
  nextPage: 'Page {{page}}/{{pages}}, next page',
  decrease: 'Decrease {{name}}',
  increase: 'Increase {{name}}',
  save: 'Save',
  delete: 'Delete',
  required: 'This cannot be empty.',
  tooLong: 'This has {{length, number}} characters. The most is {{max, number}}.',
  discardQuestion: 'Leave without saving your changes?',
  discard: 'Discard changes',
  keepEditing: 'Keep editing',
} as const;

export const storage = {
  writeFailed: 'That could not be stored. The device may be full. You can still speak.',
  unusable:
    'Your own boards could not be opened, so these are the built-in words. Nothing was erased. Changes are not stored: restart Vireo to try again.',
} as const;

export const frame = {
  navigation: 'Screens',
  Board: 'Board',
  Keyboard: 'Keyboard',
  Phrases: 'Phrases',
  Schedule: 'Schedule',
  Games: 'Games',
  Caregiver: 'Caregiver',
  Emergency: 'Emergency',
  crashed: 'This screen stopped working',
  crashedAdvice: 'Your message and your words are safe, and the other screens still speak.',
  retry: 'Try again',
  elsewhere: 'Vireo is open in another tab',
  elsewhereAdvice: 'It works in one tab at a time, so that nothing you save is lost.',
  takeOver: 'Use Vireo here',
} as const;
