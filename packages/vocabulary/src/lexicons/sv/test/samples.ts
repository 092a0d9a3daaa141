export const sentences = [
  ['i want water', 'jag vill ha vatten'],
  ['i want not milk', 'jag vill inte ha mjölk'],
  ['i want not sleep', 'jag vill inte sova'],
  ['i want a red apple', 'jag vill ha ett rött äpple'],
  ['can you help me', 'kan du hjälpa mig'],
  ['i need go on toilet', 'jag behöver gå på toaletten'],
  ['i hurt in stomach', 'jag har ont i magen'],
  ['my foot [fötter] hurt', 'mina fötter gör ont'],
  ['i feel sad', 'jag känner mig ledsen'],
  ['where is my shoes', 'var är mina skor'],
  ['where is toilet', 'var är toaletten'],
  ['what want you drink', 'vad vill du dricka'],
  ['we go to park', 'vi går till parken'],
  ['they is hungry', 'de är hungriga'],
  ['she have eat two cookie', 'hon har ätit två kakor'],
  ['i like swim', 'jag gillar att simma'],
  ['water the is cold', 'vattnet är kallt'],
  ['i want help you', 'jag vill hjälpa dig'],
  ['i need help', 'jag behöver hjälp'],
  ['i want toilet', 'jag vill på toaletten'],
  ['i want not school', 'jag vill inte till skolan'],
  ['i want go park', 'jag vill gå till parken'],
  ['i feel hot', 'jag känner mig varm'],
  ['i feel good', 'jag känner mig bra'],
  ['i feel pain', 'jag känner smärta'],
];

export const loanwords = `
  wow sex spasm hand arm penis vulva finger anus massage deodorant partner person son man
  under full smart juice lunch pizza salt pasta chips popcorn smoothie tv shorts park bank
  gym taxi ramp station problem plan internet video sand sport radio april september
  november december orange-colour`;
