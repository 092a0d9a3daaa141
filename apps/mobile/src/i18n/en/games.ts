export const games = {
  names: { match: 'Picture matching', find: 'Find the word', sequence: 'Put in order' },
  asks: {
    match: 'Find the same picture',
    find: 'Find this word',
    numbers: 'Count up, smallest first',
    weekdays: 'Put the days in order',
    months: 'Put the months in order',
    seasons: 'Go through the year from spring',
    nearDays: 'Start with the earliest day',
    day: 'Go through the day from its start',
    ages: 'Start with the youngest',
    dressing: 'Start with a bare foot and get dressed',
    washing: 'Go from dirty to clean',
  },
  progress: 'Question {{number, number}} of {{total, number}}',
  hearAgain: 'Hear it again',
  tryAnother: 'Try another one',
  right: 'That’s it!',
  finished: 'Well done!',
  score: 'Right on the first try: {{correct, number}} of {{total, number}}',
  playAgain: 'Play again',
  allGames: 'All games',
  tooFew: 'This game needs more words',
  needsPictures:
    'It uses the words on your board. Ask a caregiver to show more that have pictures.',
  needsSequences:
    'It uses the words on your board. Ask a caregiver to show some that have an order, such as numbers, days or meals.',
} as const;
