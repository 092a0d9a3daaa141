export const board = {
  all: 'All {{total}}',
  categories: 'Categories',
  link: '{{label}}, opens a board',
  backTo: 'Back to {{name}}',
  forms: 'Forms',
  noForms: 'No other forms',
  noFormsAdvice: 'Choose a word such as “go”, then Forms, for “went” and “going”.',
  find: 'Find',
  findWord: 'Find a word',
  findAdvice: 'Spell the start of a word and choose it. Vireo lights the way to its tile.',
  notFound: 'No tile has that word. Try fewer letters, or ask a caregiver to add it.',
  erase: 'Erase',
} as const;
