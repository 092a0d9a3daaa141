export const sentences = [
  ['i water want', '私は水がほしい'],
  ['i apple eat want not', '私はりんごを食べたくない'],
  ['toilet go want am', 'トイレに行きたいです'],
  ['stomach very hurt', 'おなかがとても痛い'],
  ['i happy', '私はうれしい'],
  ['mom where am him', 'お母さんはどこですか？'],
  ['mom [ママ] like', 'ママが好き'],
  ['window open please', '窓を開けてください'],
  ['touch not please', 'さわらないでください'],
  ['he yesterday school go not was am', '彼は昨日学校に行きませんでした'],
  ['i swim can not', '私は泳げない'],
  ['friend and park play will', '友だちと公園で遊ぼう'],
  ['cookie two please', 'クッキー二つください'],
  ['money have not', 'お金がない'],
  ['tv look may-verb [てもいい？]', 'テレビを見てもいい？'],
  ['i milk like not', '私は牛乳が好きじゃない'],
  ['we book read doing', '私たちは本を読んでいる'],
  ['five minute wait for', '五分待って'],
  ['quiet please', '静かにしてください'],
];

export const loanwords = '';
