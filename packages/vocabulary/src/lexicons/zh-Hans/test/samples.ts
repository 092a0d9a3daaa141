export const sentences = [
  ['i want water', '我要水'],
  ['i not think eat', '我不想吃'],
  ['i want go toilet', '我要去厕所'],
  ['i stomach am hurt', '我肚子很疼'],
  ['i am happy', '我很开心'],
  ['mom are where', '妈妈在哪里'],
  ['you can help i do', '你可以帮我吗？'],
  ['he not have money', '他没有钱'],
  ['i want two cookie and a milk', '我要两块饼干和一杯牛奶'],
  ['i like this book', '我喜欢这本书'],
  ['we go park play her', '我们去公园玩吧'],
  ['i hungry was', '我饿了'],
  ['i want go home', '我要回家'],
  ['this is what', '这是什么'],
  ['child [孩子们] are play', '孩子们在玩'],
  ['please wait two minute', '请等两分钟'],
];

export const loanwords = '';
