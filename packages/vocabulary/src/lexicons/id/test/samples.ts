export const sentences = [
  ['i want water', 'aku mau air'],
  ['i no want eat', 'aku tidak mau makan'],
  ['i need to toilet', 'aku perlu ke toilet'],
  ['stomach my hurt', 'perutku sakit'],
  ['my head hurt', 'kepalaku sakit'],
  ['i feel sad', 'aku merasa sedih'],
  ['mom where', 'ibu di mana'],
  ['you want drink what', 'kamu mau minum apa'],
  ['lets we go to park', 'ayo kita pergi ke taman'],
  ['he am sleep', 'dia sedang tidur'],
  ['i are eat', 'aku belum makan'],
  ['friend [teman-teman] my was come', 'teman-temanku sudah datang'],
  ['help open door it', 'tolong buka pintunya'],
  ['this not mine', 'ini bukan punyaku'],
  ['you want to where', 'kamu mau ke mana'],
  ['i need help', 'aku perlu bantuan'],
  ['i want go park', 'aku mau pergi ke taman'],
  ['i want go home', 'aku mau pulang'],
  ['i not want milk', 'aku tidak mau susu'],
  ['he touched me', 'dia menyentuh saya'],
  ['i touched he', 'aku disentuh dia'],
];

export const loanwords = `
  toilet oh inhaler penis vulva vagina ventilator burger pasta salad soda smoothie tv tablet
  volume sofa oven bus bank hotel bar email internet video puzzle radio podcast april
  september november`;
