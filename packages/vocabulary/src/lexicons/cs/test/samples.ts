export const sentences = [
  ['i want water', 'já chci vodu'],
  ['not want cold water', 'nechci studenou vodu'],
  ['i no want sleep', 'já nechci spát'],
  ['what want eat', 'co chceš jíst'],
  ['need toilet', 'potřebuju na záchod'],
  ['hurt me head', 'bolí mě hlava'],
  ['am very tired [unavená]', 'jsem moc unavená'],
  ['i am hungry', 'já mám hlad'],
  ['where is my mom', 'kde je moje máma'],
  ['we go playground', 'my jdeme na hřiště'],
  ['my sister not is sick', 'moje sestra není nemocná'],
  ['want two cookie and banana', 'chci dvě sušenky a banán'],
  ['give me red ball', 'dej mi červený míč'],
  ['want play', 'chci si hrát'],
  ['i not want play', 'já si nechci hrát'],
  ['he want play with me', 'on si chce hrát se mnou'],
  ['i not scared', 'já se nebojím'],
  ['she like music', 'ona má ráda hudbu'],
  ['like swim', 'rád plavu'],
  ['i was in school', 'já jsem byl ve škole'],
  ['i can not breathe', 'já nemůžu dýchat'],
];

export const loanwords = `bar baseball deodorant hotel internet park partner penis pizza podcast
  popcorn sex sport stop tablet vagina video vulva zoo`;
