export const sentences = [
  ['i want water', 'ik wil water'],
  ['i want not milk', 'ik wil geen melk'],
  ['i want a red apple eat', 'ik wil een rode appel eten'],
  ['can you me help', 'kan jij mij helpen'],
  ['i must to the toilet', 'ik moet naar de wc'],
  ['my stomach hurt', 'mijn buik doet pijn'],
  ['my foot [voeten] hurt', 'mijn voeten doen pijn'],
  ['i am hungry', 'ik heb honger'],
  ['i feel sad', 'ik voel me verdrietig'],
  ['where is my shoes', 'waar zijn mijn schoenen'],
  ['what want you drink', 'wat wil jij drinken'],
  ['we go to the park', 'wij gaan naar het park'],
  ['he play with the little dog', 'hij speelt met de kleine hond'],
  ['she have two cookie eat', 'zij heeft twee koekjes gegeten'],
  ['i open the door', 'ik doe de deur open'],
  ['i need help', 'ik heb hulp nodig'],
  ['i like not cheese', 'ik hou niet van kaas'],
  ['i want ice-cream', 'ik wil ijs'],
  ['i want a ice-cream', 'ik wil een ijsje'],
  ['i want ice', 'ik wil ijsblokjes'],
  ['i need toilet', 'ik moet naar de wc'],
  ['i need pee', 'ik moet plassen'],
  ['i want not bed', 'ik wil niet naar bed'],
  ['we go park', 'wij gaan naar het park'],
  ['i feel hot', 'ik heb het heet'],
  ['i love you', 'ik ben dol op jou'],
  ['i feel pain', 'ik heb pijn'],
];

export const loanwords = `
  help stop in is was sorry shit fuck ambulance hand arm penis vulva vagina anus massage
  shampoo partner man baby had best warm water lunch pizza fruit pasta cracker chips popcorn
  smoothie bed tv tablet computer lamp oven shirt bus park school restaurant bank hotel taxi
  station letter pen plan internet project trampoline sport team concert radio podcast wind
  week weekend winter april september november december half`;
