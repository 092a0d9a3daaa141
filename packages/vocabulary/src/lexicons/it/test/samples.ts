export const sentences = [
  ['i want water', "io voglio l'acqua"],
  ['you not want eat', 'tu non vuoi mangiare'],
  ['need go toilet', 'ho bisogno di andare in bagno'],
  ['not like soup cold', 'non mi piace la minestra fredda'],
  ['i like music', 'a me piace la musica'],
  ['hurt my head', 'mi fa male la testa'],
  ['want my [i miei] book', 'voglio i miei libri'],
  ['hurt teeth', 'mi fanno male i denti'],
  ['i am hungry', 'io ho fame'],
  ['am very tired [stanca]', 'sono molto stanca'],
  ['where is my mom', "dov'è la mia mamma"],
  ['we want play with you', 'noi vogliamo giocare con te'],
  ['you can help me please', 'tu puoi aiutarmi per favore'],
  ['my sister is sick', 'mia sorella è malata'],
  ['want two cookie and a orange-fruit', "voglio due biscotti e un'arancia"],
  ['she want sit', 'lei vuole sedersi'],
  ['need my glasses', 'ho bisogno dei miei occhiali'],
  ['want go sleep', 'voglio andare a dormire'],
  ['how are you', 'come stai'],
  ['can you help me', 'puoi aiutarmi'],
  ['i am cold', 'io ho freddo'],
  ['not want it', 'non lo voglio'],
];

export const loanwords = `no vulva vagina shampoo banana pizza pasta pancake yogurt hot-dog cracker
  popcorn tablet computer volume zoo taxi email idea internet video football baseball puzzle sport
  radio podcast zero cinema`;
