/**
 * Orders that hold in every language, as word ids. Sentences would not, since word order differs,
 * and nor would the weekend, since weeks start on different days.
 */
export const sequences = [
  { ask: 'numbers', words: 'one two three four five six seven eight nine ten' },
  { ask: 'numbers', words: 'ten twenty thirty forty fifty' },
  { ask: 'weekdays', words: 'monday tuesday wednesday thursday friday' },
  {
    ask: 'months',
    words:
      'january february march april may-month june july august september october november december',
  },
  { ask: 'seasons', words: 'spring-season summer fall-season winter', whole: true },
  { ask: 'nearDays', words: 'yesterday today tomorrow' },
  { ask: 'day', words: 'morning afternoon night' },
  { ask: 'day', words: 'breakfast lunch dinner' },
  { ask: 'day', words: 'wake breakfast dinner sleep' },
  { ask: 'ages', words: 'baby child adult' },
  { ask: 'dressing', words: 'foot socks shoes' },
  { ask: 'washing', words: 'dirty wash clean' },
] as const;

export type Sequence = (typeof sequences)[number];
