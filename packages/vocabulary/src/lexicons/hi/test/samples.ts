export const sentences = [
  ['i water want', 'मुझे पानी चाहिए'],
  ['i this not want', 'मुझे यह नहीं चाहिए'],
  ['i toilet go want', 'मुझे टॉयलेट जाना है'],
  ['my head hurt', 'मेरे सिर में दर्द है'],
  ['i play like', 'मुझे खेलना पसंद है'],
  ['i help need', 'मुझे मदद की ज़रूरत है'],
  ['i hungry', 'मुझे भूख लगी है'],
  ['i happy is', 'मैं खुश हूँ'],
  ['my mom where is', 'मेरी मम्मी कहाँ हैं'],
  ['you what want', 'आपको क्या चाहिए'],
  ['she milk drink', 'वो दूध पी रही है'],
  ['we park go will', 'हम पार्क जाएंगे'],
  ['i walk not can', 'मैं चल नहीं सकता हूँ'],
  ['i two book have', 'मेरे पास दो किताबें हैं'],
  ['door open', 'दरवाज़ा खोलो'],
  ['i apple eat did', 'मैंने सेब खाया'],
  ['i you with play want', 'मुझे आपके साथ खेलना है'],
  ['me water give', 'मुझे पानी दो'],
  ['he school go', 'वह स्कूल जा रहा है'],
];

export const loanwords = '';
