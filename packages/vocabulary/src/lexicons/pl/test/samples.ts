export const sentences = [
  ['i want water', 'ja chcę wody'],
  ['no want cold water', 'nie chcę zimnej wody'],
  ['the you want eat', 'czy ty chcesz jeść'],
  ['must go to toilet', 'muszę iść do toalety'],
  ['hurt me head', 'boli mnie głowa'],
  ['hurt me teeth', 'bolą mnie zęby'],
  ['am very tired [zmęczona]', 'jestem bardzo zmęczona'],
  ['where is my mom', 'gdzie jest moja mama'],
  ['we go playground', 'my idziemy na plac zabaw'],
  ['my sister is sick', 'moja siostra jest chora'],
  ['want two cookie and banana', 'chcę dwa ciastka i banana'],
  ['give me red ball', 'daj mi czerwoną piłkę'],
  ['he want play with me', 'on chce się bawić ze mną'],
  ['want go to my room', 'chcę iść do mojego pokoju'],
  ['want that', 'chcę tamto'],
  ['am scared', 'boję się'],
  ['no want take medicine', 'nie chcę brać lekarstwa'],
  ['need doctor', 'potrzebuję lekarza'],
  ['need help', 'potrzebuję pomocy'],
  ['yesterday she eat pizza', 'wczoraj ona jadła pizzę'],
  ['i can no breathe', 'ja nie mogę oddychać'],
  ['want one apple', 'chcę jedno jabłko'],
];

export const loanwords = `pizza burger hot-dog popcorn tablet park bank zoo hotel bar problem plan
  internet baseball sport radio podcast weekend partner penis puzzle stop zero`;
