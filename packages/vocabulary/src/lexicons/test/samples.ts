interface Samples {
  /** The selections that make a sentence, and how it must read. */
  sentences: [string, string][];
  /** The ids of the words that are rightly spelled as in English. */
  loanwords: string;
}

export const samplesOf = (code: string): Promise<Samples> => import(`../${code}/test/samples.ts`);
