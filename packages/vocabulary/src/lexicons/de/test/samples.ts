export const sentences = [
  ['i want water', 'ich möchte Wasser'],
  ['i want not milk', 'ich möchte keine Milch'],
  ['i want a red apple eat', 'ich möchte einen roten Apfel essen'],
  ['can you me please help', 'kannst du mir bitte helfen'],
  ['i must to toilet', 'ich muss zur Toilette'],
  ['my stomach hurt very', 'mein Bauch tut sehr weh'],
  ['my foot [Füße] hurt', 'meine Füße tun weh'],
  ['i am cold', 'mir ist kalt'],
  ['i have hungry', 'ich habe Hunger'],
  ['i feel sad', 'ich fühle mich traurig'],
  ['where is my shoes', 'wo sind meine Schuhe'],
  ['what want you drink', 'was möchtest du trinken'],
  ['we go in the park', 'wir gehen in den Park'],
  ['he play with the little dog', 'er spielt mit dem kleinen Hund'],
  ['she have two cookie eat', 'sie hat zwei Kekse gegessen'],
  ['i open the door', 'ich mache die Tür auf'],
  ['i want you help', 'ich möchte dir helfen'],
  ['i like you', 'ich mag dich'],
  ['i need help', 'ich brauche Hilfe'],
  ['i want toilet', 'ich möchte auf die Toilette'],
  ['i need toilet', 'ich brauche die Toilette'],
  ['i want not bed', 'ich möchte nicht ins Bett'],
  ['we go school', 'wir gehen in die Schule'],
  ['i feel hot', 'mir ist heiß'],
  ['i want hug', 'ich möchte eine Umarmung'],
  ['i need pee', 'ich muss Pipi machen'],
  ['he have touched me', 'er hat mich angefasst'],
  ['i want watch tv', 'ich möchte fernsehen'],
  ['i feel pain', 'ich habe Schmerzen'],
  ['i feel scared', 'ich habe Angst'],
];

export const loanwords = `
  in okay oh cool wow sex hand arm penis vulva finger massage shampoo partner name person
  baby cousin so an warm snack pizza burger sandwich toast orange-fruit cracker chips
  popcorn butter smoothie tablet computer sofa bus park restaurant ticket bank zoo hotel
  taxi test problem plan internet video ball party football baseball puzzle sand basketball
  sport radio podcast date-romantic wind minute winter april august september november
  orange-colour`;
