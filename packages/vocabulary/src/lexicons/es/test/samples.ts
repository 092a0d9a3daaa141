export const sentences = [
  ['i want water', 'yo quiero agua'],
  ['you no want eat', 'tú no quieres comer'],
  ['need go to the toilet', 'necesito ir al baño'],
  ['i no like the soup cold', 'a mí no me gusta la sopa fría'],
  ['hurt the foot [pies]', 'me duelen los pies'],
  ['i am hungry', 'yo tengo hambre'],
  ['am very tired [cansada]', 'estoy muy cansada'],
  ['where am my mom', 'dónde está mi mamá'],
  ['we will play with you', 'nosotros vamos a jugar contigo'],
  ['you can help me please', 'tú puedes ayudarme por favor'],
  ['my sister am sick', 'mi hermana está enferma'],
  ['want two cookie and a apple', 'quiero dos galletas y una manzana'],
  ['she want sit', 'ella quiere sentarse'],
  ['want my breakfast', 'quiero mi desayuno'],
  ['i am hot', 'yo tengo calor'],
  ['no want it', 'no lo quiero'],
];

export const loanwords = `no me doctor hospital vulva vagina real pizza pasta cereal hot-dog chocolate
  hotel taxi bar idea plan internet video radio animal colour`;
