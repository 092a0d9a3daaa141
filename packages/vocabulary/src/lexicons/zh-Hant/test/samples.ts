export const sentences = [
  ['i want water', '我要水'],
  ['i not think eat', '我不想吃'],
  ['i want up toilet', '我要上廁所'],
  ['i stomach good hurt', '我肚子好痛'],
  ['i am happy', '我很開心'],
  ['grandma are where', '阿嬤在哪裡'],
  ['you can help i do', '你可以幫我嗎？'],
  ['he not have money', '他沒有錢'],
  ['i want two apple and a yogurt', '我要兩顆蘋果和一杯優格'],
  ['i like this bike', '我喜歡這台腳踏車'],
  ['we sit bus go park her', '我們坐公車去公園吧'],
  ['i want go home was', '我要回家了'],
  ['this is what', '這是什麼'],
  ['friend [朋友們] are play', '朋友們在玩'],
];

export const loanwords = '';
