export const sentences = [
  ['i want water', "je veux de l'eau"],
  ['i want not eat', 'je ne veux pas manger'],
  ['i not want water', "je ne veux pas d'eau"],
  ['i like not soup cold', "je n'aime pas la soupe froide"],
  ['i need go toilet', "j'ai besoin d'aller aux toilettes"],
  ['i hurt stomach', "j'ai mal au ventre"],
  ['hurt my head', "j'ai mal à la tête"],
  ['my head hurt', 'ma tête me fait mal'],
  ['i am hungry', "j'ai faim"],
  ['i am very tired [fatiguée]', 'je suis très fatiguée'],
  ['where is my mom', 'où est ma maman'],
  ['we will play with you', 'nous allons jouer avec toi'],
  ['you can help me please', "tu peux m'aider s'il te plaît"],
  ['my sister is glad', 'ma sœur est contente'],
  ['i want two cookie and a apple', 'je veux deux biscuits et une pomme'],
  ['she want sit', "elle veut s'asseoir"],
  ['i feel not good', 'je ne me sens pas bien'],
  ['i need my glasses', "j'ai besoin de mes lunettes"],
  ['i want go home', 'je veux aller à la maison'],
  ['can you help me', "peux-tu m'aider"],
  ['i like you', "je t'aime"],
  ['i need help', "j'ai besoin d'aide"],
  ['i miss you', "je m'ennuie de toi"],
  ['i miss home', "je m'ennuie de la maison"],
  ['i feel scared', "j'ai peur"],
  ['i feel hot', "j'ai chaud"],
  ['what is that', "c'est quoi ça"],
  ['he hit me', 'il me frappe'],
  ['he touched me', "il m'a touché"],
  ['i im tired', 'je suis fatigué'],
  ['i feel sad', 'je me sens triste'],
];

export const loanwords = `category-nature accident ambulance muscle anus massage long important pizza
  fruit sandwich orange-fruit chips sauce soda smoothie table restaurant train zoo taxi bar question
  message plan internet baseball puzzle trampoline sport concert radio podcast photo air animal lion
  minute six orange-colour triangle bus cousin danger police secret`;
