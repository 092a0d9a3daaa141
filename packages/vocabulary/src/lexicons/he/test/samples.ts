export const sentences = [
  ['i want water', 'אני רוצה מים'],
  ['i not want eat', 'אני לא רוצה לאכול'],
  ['i need go to toilet', 'אני צריך ללכת לשירותים'],
  ['i hurt stomach', 'כואבת לי הבטן'],
  ['she tired', 'היא עייפה'],
  ['where mom', 'איפה אמא'],
  ['you can help me', 'אתה יכול לעזור לי'],
  ['i not have money', 'אין לי כסף'],
  ['i want book my', 'אני רוצה את הספר שלי'],
  ['we want play with you', 'אנחנו רוצים לשחק איתך'],
  ['he want two apple', 'הוא רוצה שני תפוחים'],
  ['want go home', 'רוצה ללכת הביתה'],
  ['yesterday she eat pizza', 'אתמול היא אכלה פיצה'],
  ['i like [אוהבת] this', 'אני אוהבת את זה'],
  ['i cold', 'קר לי'],
  ['i want to eat', 'אני רוצה לאכול'],
  ['i go to the park', 'אני הולך לפארק'],
  ['you [את] eat', 'את אוכלת'],
  ['she feel good', 'היא מרגישה טוב'],
];

export const loanwords = '';
