const BREAKS = [/^.*(?:[.!?…؟।]["'”’)]*\s|[。！？\n])/su, /^.*[\s，、]/su];

/** Splits long text after a sentence, or else a word, since every engine limits an utterance. */
export function passagesOf(text: string, limit: number): string[] {
  const passages: string[] = [];
  let rest = text.trim();
  while (rest.length > limit) {
    const head = rest.slice(0, limit).replace(/[\ud800-\udbff]$/, '');
    const passage = BREAKS.map(pattern => pattern.exec(head)?.[0]).find(Boolean) ?? head;
    passages.push(passage.trim());
    rest = rest.slice(passage.length).trim();
  }
  return rest ? [...passages, rest] : passages;
}
