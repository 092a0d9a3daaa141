export const sentences = [
  ['i want water', 'I want water'],
  ['i dont want to eat', "I don't want to eat"],
  ['i need the toilet', 'I need the toilet'],
  ['my foot [feet] hurt', 'my feet hurt'],
  ['i am very tired', 'I am very tired'],
  ['where is my mom', 'where is my mom'],
  ['can you help me please', 'can you help me please'],
  ['she like [likes] music', 'she likes music'],
  ['we go [went] to the park', 'we went to the park'],
  ['i want two cookie [cookies]', 'I want two cookies'],
];
