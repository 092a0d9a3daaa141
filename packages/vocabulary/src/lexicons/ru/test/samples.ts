export const sentences = [
  ['i want water', 'я хочу воды'],
  ['i not want cold water', 'я не хочу холодную воду'],
  ['what you want', 'что ты хочешь'],
  ['i need toilet', 'мне нужно в туалет'],
  ['i need help', 'мне нужна помощь'],
  ['i hurt head', 'у меня болит голова'],
  ['he hurt teeth', 'у него болят зубы'],
  ['i very tired [устала]', 'я очень устала'],
  ['i feel very sad', 'мне очень грустно'],
  ['i have cough', 'у меня кашель'],
  ['i not want go school', 'я не хочу идти в школу'],
  ['i cold', 'мне холодно'],
  ['where my mom', 'где моя мама'],
  ['we go home', 'мы идём домой'],
  ['my sister like music', 'моей сестре нравится музыка'],
  ['i not have phone', 'у меня нет телефона'],
  ['want two apple and pizza', 'хочу два яблока и пиццу'],
  ['give me red ball', 'дай мне красный мяч'],
  ['she want play with me', 'она хочет играть со мной'],
  ['want go in my room', 'хочу пойти в мою комнату'],
];

export const loanwords = '';
