export const sentences = [
  ['i want water', 'أنا أريد ماء'],
  ['i no want eat', 'أنا لا أريد أن آكل'],
  ['i not want milk', 'أنا لا أريد حليبًا'],
  ['want go to toilet', 'أريد أن أذهب إلى الحمّام'],
  ['head hurt', 'رأسي يؤلمني'],
  ['hurt hand', 'تؤلمني يدي'],
  ['she tired very', 'هي متعبة جدًا'],
  ['where mom', 'أين ماما'],
  ['is can help me', 'هل تستطيع أن تساعدني'],
  ['we will play with him', 'نحن سوف نلعب معه'],
  ['he like music', 'هو يحب الموسيقى'],
  ['want three apple', 'أريد ثلاث تفاحات'],
  ['you [أنتِ] want drink', 'أنتِ تريدين أن تشربي'],
  ['want ball my', 'أريد كرتي'],
  ['i not have pain', 'أنا ليس عندي ألم'],
  ['i need help', 'أنا أحتاج مساعدة'],
  ['want go home', 'أريد أن أذهب إلى البيت'],
  ['want call mom', 'أريد أن أتصل بماما'],
  ['i want go outside', 'أنا أريد أن أذهب إلى الخارج'],
  ['she hit', 'هي ضربتْني'],
];

export const loanwords = '';
