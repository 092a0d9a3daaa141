export const sentences = [
  ['i want water', 'jeg vil have vand'],
  ['i want not milk', 'jeg vil ikke have mælk'],
  ['i want not sleep', 'jeg vil ikke sove'],
  ['i want a red apple', 'jeg vil have et rødt æble'],
  ['can you help me', 'kan du hjælpe mig'],
  ['i will on toilet', 'jeg skal på toilettet'],
  ['i hurt in stomach', 'jeg har ondt i maven'],
  ['my foot [fødder] hurt', 'mine fødder gør ondt'],
  ['i is sad', 'jeg er ked af det'],
  ['where is my shoes', 'hvor er mine sko'],
  ['what want you drink', 'hvad vil du drikke'],
  ['we go to park', 'vi går til parken'],
  ['they is hungry', 'de er sultne'],
  ['she have eat two cookie', 'hun har spist to småkager'],
  ['i like not cheese', 'jeg kan ikke lide ost'],
  ['like you swim', 'kan du lide at svømme'],
  ['water the is cold', 'vandet er koldt'],
  ['i am not good', 'jeg har det ikke godt'],
  ['i need help', 'jeg har brug for hjælp'],
  ['i want toilet', 'jeg vil på toilettet'],
  ['i want not school', 'jeg vil ikke i skole'],
  ['i want go park', 'jeg vil gå i parken'],
  ['i feel hot', 'jeg har det varmt'],
  ['i feel good', 'jeg har det godt'],
  ['i feel pain', 'jeg føler smerte'],
  ['i feel bored', 'jeg keder mig'],
];

export const loanwords = `
  stop toilet for okay wow fuck sex hospital ambulance arm penis vulva finger anus massage
  shampoo deodorant makeup partner person baby over under juice pizza salt burger pasta
  sandwich chips popcorn smoothie tablet computer sofa shorts bus park restaurant bank hotel
  elevator station job problem plan internet video baseball sand basketball sport radio
  podcast date-romantic dinosaur weekend april august september november december
  orange-colour`;
