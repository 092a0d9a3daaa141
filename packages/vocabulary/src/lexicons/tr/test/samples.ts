export const sentences = [
  ['i water want', 'ben su istiyorum'],
  ['i this want not', 'ben bunu istemiyorum'],
  ['i toilet go want', 'ben tuvalete gitmek istiyorum'],
  ['head hurt', 'başım ağrıyor'],
  ['i very tired', 'ben çok yorgunum'],
  ['i happy not', 'ben mutlu değilim'],
  ['my mom where', 'benim annem nerede'],
  ['you play want is', 'sen oynamak istiyor musun'],
  ['i help need', 'bana yardım lazım'],
  ['we park go will', 'biz parka gideceğiz'],
  ['he music like', 'o müziği seviyor'],
  ['i two cat have', 'benim iki kedim var'],
  ['i walk can not', 'ben yürüyemiyorum'],
  ['door open please', 'kapıyı aç lütfen'],
  ['i you with play want', 'ben seninle oynamak istiyorum'],
  ['book [kitaplar] bag in', 'kitaplar çantada'],
  ['i not go want', 'ben gitmek istemiyorum'],
  ['i apple eat', 'ben elma yiyorum'],
  ['i not can', 'ben yapamıyorum'],
  ['i cold water want', 'ben soğuk su istiyorum'],
];

export const loanwords =
  'vulva pizza tablet park bar plan internet video podcast smoothie penis deodorant';
