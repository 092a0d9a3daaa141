export type Work = readonly [title: string, by: string, licence: string];

export const designWorks: readonly Work[] = [
  ['Inter', 'The Inter Project Authors', 'OFL 1.1'],
  ['Noto Sans', 'The Noto Project Authors', 'OFL 1.1'],
  ['Lucide', 'Lucide Contributors', 'ISC'],
  ['MediaPipe BlazeFace', 'Google', 'Apache-2.0'],
];

export const predictionWorks: readonly Work[] = [
  ['The Imagination of Crowds', 'Keith Vertanen, Per Ola Kristensson', 'CC BY 4.0'],
  ['Tatoeba', 'tatoeba.org contributors, Helsinki-NLP', 'CC BY 2.0 FR'],
  ['Common Voice', 'Common Voice contributors', 'CC0'],
  ['Self-dialogue Corpus', 'Fainberg et al.', 'BSD-3-Clause'],
  ['Synthetic-Persona-Chat', 'Jandaghi et al.', 'CC BY 4.0'],
  ['Chit-Chat Dataset', 'Myers, Etchart, Fulda (BYU)', 'MIT'],
  ['Taskmaster', 'Byrne et al. (Google)', 'CC BY 4.0'],
  ['CLINC150', 'Larson et al. (Clinc)', 'CC BY 3.0'],
  ['MTS-Dialog', 'Ben Abacha, Yim, Fan, Lin', 'CC BY 4.0'],
  ['Pratham Books', 'Pratham Books, its authors and translators', 'CC BY 4.0'],
  ['Global African Storybook Project', 'African Storybook, its authors and translators', 'CC BY'],
  ['XPersona', 'Lin et al. (CAiRE)', 'MIT'],
  ['PersonaChat (ConvAI2)', 'Zhang et al. (ParlAI)', 'CC BY 4.0'],
  ['Chatbot_data', 'songys', 'MIT'],
  ['Hong Kong Cantonese Corpus', 'Luke Kang Kwong', 'CC BY 4.0'],
  ['CC0 sentences', 'MozTW, g0v', 'CC0'],
  ['TALPCo', 'Nomoto et al.', 'CC BY 4.0'],
  ['rime-pinyin-simp', 'Rime, Android Open Source Project', 'Apache-2.0'],
  ['pinyin-pro', 'zh-lx', 'MIT'],
  ['McBopomofo', 'Mengjuei Hsieh et al.', 'MIT'],
  ['rime-cantonese', 'CanCLID', 'CC BY 4.0'],
  ['to-jyutping', 'graphemecluster', 'BSD-2-Clause'],
  ['Mozc', 'Google', 'BSD-3-Clause'],
  ['IPAdic', 'Nara Institute of Science and Technology, ICOT', 'IPAdic'],
];
