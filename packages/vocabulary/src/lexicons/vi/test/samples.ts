export const sentences = [
  ['i want drink water', 'tôi muốn uống nước'],
  ['me not want eat rice are', 'con không muốn ăn cơm ạ'],
  ['i need go toilet', 'tôi cần đi vệ sinh'],
  ['me her hurt stomach', 'con bị đau bụng'],
  ['i feel very tired', 'tôi cảm thấy rất mệt'],
  ['mom am where', 'mẹ đang ở đâu'],
  ['dad go where', 'bố đi đâu'],
  ['i want go home', 'tôi muốn về nhà'],
  ['you have want play no', 'bạn có muốn chơi không'],
  ['for me two cookie and a apple', 'cho con hai cái bánh quy và một quả táo'],
  ['she not is mom my', 'cô ấy không phải là mẹ của tôi'],
  ['i not can sleep', 'tôi không thể ngủ'],
  ['i like song this', 'tôi thích bài hát này'],
  ['me eat breakfast him', 'con ăn sáng rồi'],
  ['i want help', 'tôi muốn được giúp'],
  ['i want toilet', 'tôi muốn đi vệ sinh'],
  ['i want go bed', 'tôi muốn đi ngủ'],
  ['i want home', 'tôi muốn về nhà'],
];

export const loanwords = 'pizza email video podcast';
