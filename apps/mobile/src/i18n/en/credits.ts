export const credits = {
  title: 'Credits',
  hint: 'The people and works behind Vireo',
  own: 'The pictures and words were made for Vireo. It shows no ads and collects no data. It also builds on these works.',
  design: 'Type, icons and head tracking',
  prediction: 'Word prediction is counted from',
  licences: 'Licenses',
} as const;
