const SYNONYMS = new Map([
  ['cmn', 'zh'],
  ['no', 'nb'],
  ['tl', 'fil'],
]);

function spokenLanguage(tag: string): string {
  const [primary = '', ...rest] = tag.toLowerCase().split(/[-_]/);
  // Hong Kong shares Mandarin's tag but speaks Cantonese.
  if (primary === 'zh' && rest.includes('hk')) return 'yue';
  return SYNONYMS.get(primary) ?? primary;
}

/** Whether a natural voice can read a language. Any accent will do. */
export function voiceSpeaks(voice: { language: string }, language: string): boolean {
  return spokenLanguage(voice.language) === spokenLanguage(language);
}
