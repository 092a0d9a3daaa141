export const sentences = [
  ['i want water', 'eu quero água'],
  ['you no want eat', 'você não quer comer'],
  ['need go toilet', 'preciso ir ao banheiro'],
  ['i need help', 'eu preciso de ajuda'],
  ['i no like soup cold', 'eu não gosto de sopa fria'],
  ['no like that', 'não gosto disso'],
  ['i hurt stomach', 'eu estou com dor na barriga'],
  ['i hurt back-body', 'eu estou com dor nas costas'],
  ['i hurt my head', 'eu estou com dor na minha cabeça'],
  ['hurt teeth', 'doem os dentes'],
  ['my foot [pés] hurt', 'meus pés doem'],
  ['i am very hungry', 'eu estou com muita fome'],
  ['am very tired [cansada]', 'estou muito cansada'],
  ['where am my mom', 'onde está minha mãe'],
  ['we will play with you', 'nós vamos brincar com você'],
  ['you can help me please', 'você pode me ajudar por favor'],
  ['my sister am sick', 'minha irmã está doente'],
  ['want two apple and a cookie', 'quero duas maçãs e um biscoito'],
  ['yesterday i go school', 'ontem eu fui à escola'],
];

export const loanwords = `me hospital vulva vagina real banana pizza cereal chocolate tablet volume
  cinema hotel van bar internet podcast animal zero`;
