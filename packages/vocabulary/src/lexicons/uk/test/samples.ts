export const sentences = [
  ['i want water', 'я хочу води'],
  ['i not want eat', 'я не хочу їсти'],
  ['what you want', 'що ти хочеш'],
  ['i need toilet', 'мені потрібно в туалет'],
  ['i need help', 'мені потрібна допомога'],
  ['i hurt head', 'у мене болить голова'],
  ['he hurt teeth', 'у нього болять зуби'],
  ['i very tired [втомилася]', 'я дуже втомилася'],
  ['i feel sad', 'мені сумно'],
  ['where my mom', 'де моя мама'],
  ['we go school', 'ми йдемо до школи'],
  ['my sister like music', 'моїй сестрі подобається музика'],
  ['i not have money', 'я не маю грошей'],
  ['want two apple and pizza', 'хочу два яблука і піцу'],
  ['give me red cup', 'дай мені червону чашку'],
  ['she want play with me', 'вона хоче гратися зі мною'],
  ['i can not breathe', 'я не можу дихати'],
];

export const loanwords = '';
