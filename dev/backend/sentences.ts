import type { AiEngine } from '@vireo/server';

/** Stands in for a language model: it frames the words, in English only, and understands none. */
export const framedSentences: AiEngine = {
  async suggest({ text, language }) {
    const words = text.replace(/[\s\p{P}]+$/u, '');
    if (!/^en\b/i.test(language)) return [`${words}.`, `${words}?`];
    if (/^(I|my|we)\b/i.test(words)) {
      const start = words.replace(/^./, first => first.toUpperCase());
      return [`${start}, please.`, `${start} right now.`, `${start}, can you help me?`];
    }
    const topic = words.replace(/^(want|need) /i, '').replace(/^./, first => first.toLowerCase());
    return [
      `I would like ${topic}, please.`,
      `Can I have ${topic}?`,
      `I want to talk about ${topic}.`,
    ];
  },
};
