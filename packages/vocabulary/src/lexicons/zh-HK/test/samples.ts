export const sentences = [
  ['i want water', '我要水'],
  ['i not think eat', '我唔想食'],
  ['i want go toilet', '我要去廁所'],
  ['my stomach good hurt', '我個肚好痛'],
  ['i good happy', '我好開心'],
  ['my mom are where do', '我媽媽喺邊度呀？'],
  ['you can not can help i do', '你可唔可以幫我呀？'],
  ['he not have money', '佢冇錢'],
  ['i want two cookie and a milk', '我要兩塊曲奇同埋一杯奶'],
  ['i like this book', '我鍾意呢本書'],
  ['we go park play her', '我哋去公園玩啦'],
  ['i shower was', '我沖咗涼'],
  ['he sleep doing', '佢瞓緊覺'],
  ['i think go home', '我想返屋企'],
  ['please wait two minute', '唔該等兩分鐘'],
];

export const loanwords = '';
