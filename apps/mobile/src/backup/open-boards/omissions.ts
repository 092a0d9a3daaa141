/** In the order in which the summary lists them, the gravest first. */
const REASONS = [
  'boardUnreadable',
  'noGrid',
  'gridTooLarge',
  'buttonUnreadable',
  'unplaced',
  'wordless',
  'deadLink',
  'command',
  'customAction',
  'shortened',
  'pictureElsewhere',
  'pictureUnreadable',
  'pictureReplaced',
  'sound',
] as const;

export type Reason = (typeof REASONS)[number];

/** Something that did not come in as it was. */
export interface Omission {
  reason: Reason;
  count: number;
  /** The first few boards or buttons, by name. */
  examples: string[];
}

export type NoteOmission = (reason: Reason, name: string) => void;

const MOST_EXAMPLES = 3;
const LONGEST_EXAMPLE = 60;

export function newOmissions(): { omit: NoteOmission; list(): Omission[] } {
  const found = new Map<Reason, Omission>();
  return {
    omit(reason, name) {
      const { count = 0, examples = [] } = found.get(reason) ?? {};
      const names = new Set([...examples, name.slice(0, LONGEST_EXAMPLE)].filter(Boolean));
      found.set(reason, { reason, count: count + 1, examples: [...names].slice(0, MOST_EXAMPLES) });
    },
    list: () => REASONS.flatMap(reason => found.get(reason) ?? []),
  };
}
